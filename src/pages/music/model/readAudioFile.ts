import type { AudioTags } from '../../../entities/track';
import { getBaseName, splitExtension } from '../../../shared/lib';
import type { AudioMetadata, ReadRange } from './parseMetadata';

const MAX_TAG_LENGTH = 200;
// Few songs are this long, and many podcasts and audiobooks have no tag that says what they are.
const MIN_RESUMABLE_DURATION_SEC = 600;
const SPOKEN_GENRE =
  /podcast|audio ?book|spoken|speech|h[öo]rbuch|h[öo]rspiel|livre audio|audiolibro|audiolivro|аудиокнига|подкаст/i;
// The iTunes media types of an audiobook and a podcast.
const SPOKEN_MEDIA_TYPES: unknown[] = [2, 21];

// iOS chooses a decoder by the extension, so the stored file gets the one that matches its content.
const EXTENSIONS_BY_CONTAINER: [RegExp, string][] = [
  [/^ADTS/, '.aac'],
  [/^MPEG$/, '.mp3'],
  [/^FLAC/, '.flac'],
  [/^WAVE/, '.wav'],
  [/^AIFF/, '.aiff'],
  [/^Ogg/, '.ogg'],
  [/^EBML/, '.mka'],
  [/^ASF/, '.wma'],
  [/M4A|M4B|mp4|iso|dash/, '.m4a'],
];

/** The file is damaged or holds no audio. */
export class InvalidAudioError extends Error {}

interface AudioFile {
  tags: AudioTags;
  extension: string;
  coverBytes: Uint8Array | null;
}

function cleanTag(text: string | undefined): string | null {
  const printableText = text?.replace(/[\p{Cc}\s]+/gu, ' ').trim();
  return printableText ? Array.from(printableText).slice(0, MAX_TAG_LENGTH).join('') : null;
}

function isSpokenAudio({ common }: AudioMetadata, extension: string): boolean {
  return (
    extension.toLowerCase() === '.m4b' ||
    Boolean(common.podcast) ||
    SPOKEN_MEDIA_TYPES.includes(common.stik) ||
    SPOKEN_GENRE.test(common.genres?.join() ?? '')
  );
}

/** Rejects with `InvalidAudioError`. */
export async function readAudioFile(
  readRange: ReadRange,
  sizeBytes: number,
  fileName: string,
): Promise<AudioFile> {
  const { parseMetadata } = await import('./parseMetadata');
  const metadata = await parseMetadata(readRange, sizeBytes).catch(error => {
    throw new InvalidAudioError(`parseMetadata rejected the file: ${String(error)}`);
  });
  const { common, format, coverBytes } = metadata;
  const { container = '', duration: durationSec = 0, chapters = [] } = format;
  if (format.hasAudio === false || !Number.isFinite(durationSec) || durationSec <= 0) {
    throw new InvalidAudioError(`hasAudio is ${format.hasAudio} and durationSec is ${durationSec}`);
  }

  const { stem, extension } = splitExtension(getBaseName(fileName));
  return {
    tags: {
      title: cleanTag(common.title) ?? stem,
      artist: cleanTag(common.artist) ?? cleanTag(common.albumArtist),
      album: cleanTag(common.album),
      discNumber: common.discNumber ?? null,
      trackNumber: common.trackNumber ?? null,
      durationSec,
      isResumable: durationSec >= MIN_RESUMABLE_DURATION_SEC || isSpokenAudio(metadata, extension),
      chapters: chapters
        .map(({ title, start, timeScale = 1 }) => ({
          title: cleanTag(title) ?? '',
          startSec: start / timeScale,
        }))
        .filter(({ startSec }) => startSec >= 0 && startSec < durationSec),
    },
    extension:
      EXTENSIONS_BY_CONTAINER.find(([pattern]) => pattern.test(container))?.[1] ?? extension,
    coverBytes,
  };
}
