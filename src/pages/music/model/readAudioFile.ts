import type { IAudioMetadata } from 'music-metadata';
import type { AudioTags } from '../../../entities/track';
import { getBaseName, splitExtension } from '../../../shared/lib';
import { createFileBlob, type ReadRange } from './createFileBlob';

const MAX_TAG_LENGTH = 200;
const MAX_CHAPTER_COUNT = 500;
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

function isSpokenAudio({ common }: IAudioMetadata, extension: string): boolean {
  return (
    extension.toLowerCase() === '.m4b' ||
    Boolean(common.podcast) ||
    SPOKEN_MEDIA_TYPES.includes(common.stik) ||
    SPOKEN_GENRE.test(common.genres?.join() ?? '')
  );
}

async function parseMetadata(readRange: ReadRange, sizeBytes: number): Promise<IAudioMetadata> {
  const { parseBlob } = await import('music-metadata');
  // `parseBlob` is declared with the whole of `Blob`, and uses only the members of `FileBlob`.
  const blob = createFileBlob(readRange, sizeBytes) as unknown as Blob;
  try {
    return await parseBlob(blob, {
      duration: true,
      // Without it, an MP3 that has no Xing header is read to its end.
      estimateDuration: true,
      includeChapters: true,
      maxChapterCount: MAX_CHAPTER_COUNT,
    });
  } catch (error) {
    throw new InvalidAudioError(`parseBlob rejected the file: ${String(error)}`);
  }
}

/** Reads only the ranges that hold metadata. Rejects with `InvalidAudioError`. */
export async function readAudioFile(
  readRange: ReadRange,
  sizeBytes: number,
  fileName: string,
): Promise<AudioFile> {
  const { getCover } = await import('music-metadata');
  const metadata = await parseMetadata(readRange, sizeBytes);
  const { common, format } = metadata;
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
    coverBytes: getCover(metadata)?.data ?? null,
  };
}
