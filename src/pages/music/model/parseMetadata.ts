// This module holds the tag parsers. Reach it only through `await import()`.
import { getCover, parseFromTokenizer, type IAudioMetadata } from 'music-metadata';
import {
  AbstractRandomAccessTokenizer,
  EndOfStreamError,
  ReadAheadTokenizer,
  type INormalizedReadChunkOptions,
  type IRandomAccessFileInfo,
} from 'strtok3';

// Parsers ask for a few bytes at a time, and each read is a native call.
const READ_AHEAD_BYTES = 65_536;
const MAX_CHAPTER_COUNT = 500;

export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

export interface AudioMetadata extends Pick<IAudioMetadata, 'common' | 'format'> {
  coverBytes: Uint8Array | null;
}

class RangeTokenizer extends AbstractRandomAccessTokenizer {
  constructor(
    private readonly readRange: ReadRange,
    readonly fileInfo: IRandomAccessFileInfo,
  ) {
    super();
  }

  protected async readAt(
    target: Uint8Array,
    { position, length, mayBeLess }: INormalizedReadChunkOptions,
  ): Promise<number> {
    const bytes = await this.readRange(position, length);
    if (bytes.length < length && !mayBeLess) throw new EndOfStreamError();
    target.set(bytes);
    return bytes.length;
  }
}

/** Reads only the ranges that hold metadata. */
export async function parseMetadata(
  readRange: ReadRange,
  sizeBytes: number,
): Promise<AudioMetadata> {
  const tokenizer = new ReadAheadTokenizer(new RangeTokenizer(readRange, { size: sizeBytes }), {
    windowSize: READ_AHEAD_BYTES,
  });
  const metadata = await parseFromTokenizer(tokenizer, {
    duration: true,
    // Without it, an MP3 that has no Xing header is read to its end.
    estimateDuration: true,
    includeChapters: true,
    maxChapterCount: MAX_CHAPTER_COUNT,
  });
  const { common, format } = metadata;
  return { common, format, coverBytes: getCover(metadata)?.data ?? null };
}
