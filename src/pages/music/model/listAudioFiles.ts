import once from 'lodash-es/once';
import sortBy from 'lodash-es/sortBy';
import { buildSortKey } from '../../../shared/lib';
import type { PickedDirectory, PickedFile } from '../../../shared/services';

export const AUDIO_EXTENSIONS = [
  '.aac',
  '.aif',
  '.aiff',
  '.flac',
  '.m4a',
  '.m4b',
  '.mka',
  '.mp3',
  '.oga',
  '.ogg',
  '.opus',
  '.wav',
];

// macOS writes a hidden "._name.mp3" beside each file on a foreign file system.
const HIDDEN_PATH = /(^|\/)\./;

function isAudioPath(path: string): boolean {
  const lowerCasePath = path.toLowerCase();
  return (
    !HIDDEN_PATH.test(path) && AUDIO_EXTENSIONS.some(extension => lowerCasePath.endsWith(extension))
  );
}

/** Returns the audio files in natural order. Releasing any of them releases `directory`. */
export function listAudioFiles(directory: PickedDirectory): PickedFile[] {
  const release = once(() => directory.release());
  const audioFiles = directory.files.filter(file => isAudioPath(file.name));
  return sortBy(audioFiles, file => buildSortKey(file.name)).map(file => ({ ...file, release }));
}
