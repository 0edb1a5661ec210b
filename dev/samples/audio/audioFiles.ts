import { encodeUtf8 } from '../../../src/shared/lib';

export const SAMPLE_RATE_HZ = 8_000;

export const PCM_FORMAT_TAG = 1;
const ID3_UTF8_ENCODING = 3;
const ID3_FRONT_COVER = 3;
const ID3_TEXT_FRAMES = {
  TIT2: 'title',
  TPE1: 'artist',
  TALB: 'album',
  TCON: 'genre',
  TRCK: 'trackNumber',
} as const;

export interface SampleTags {
  title?: string;
  artist?: string;
  album?: string;
  genre?: string;
  trackNumber?: number;
  coverBytes?: Uint8Array;
  chapters?: { title: string; startSec: number; endSec: number }[];
}

export type BytePart = string | number[] | Uint8Array;

export function joinBytes(...parts: BytePart[]): Uint8Array {
  const arrays = parts.map(part => (typeof part === 'string' ? encodeUtf8(part) : part));
  const bytes = new Uint8Array(arrays.reduce((length, array) => length + array.length, 0));
  let offset = 0;
  for (const array of arrays) {
    bytes.set(array, offset);
    offset += array.length;
  }
  return bytes;
}

/** Big-endian. */
export function encodeUint32(value: number): number[] {
  return [3, 2, 1, 0].map(exponent => Math.floor(value / 256 ** exponent) % 256);
}

function encodeSynchsafeInteger(value: number): number[] {
  return [3, 2, 1, 0].map(exponent => Math.floor(value / 128 ** exponent) % 128);
}

function buildId3Frame(frameId: string, ...parts: BytePart[]): Uint8Array {
  const body = joinBytes(...parts);
  return joinBytes(frameId, encodeSynchsafeInteger(body.length), [0, 0], body);
}

/** Returns an ID3v2.4 tag. */
export function buildId3Tag({ coverBytes, chapters = [], ...textTags }: SampleTags): Uint8Array {
  const frames = Object.entries(ID3_TEXT_FRAMES)
    .filter(([, name]) => textTags[name] !== undefined)
    .map(([frameId, name]) => buildId3Frame(frameId, [ID3_UTF8_ENCODING], String(textTags[name])));
  if (coverBytes)
    frames.push(buildId3Frame('APIC', [0], 'image/jpeg', [0, ID3_FRONT_COVER, 0], coverBytes));
  for (const [index, { title, startSec, endSec }] of chapters.entries()) {
    const timesAndOffsets = [startSec * 1000, endSec * 1000, 0xffffffff, 0xffffffff];
    frames.push(
      buildId3Frame(
        'CHAP',
        `ch${index}\0`,
        timesAndOffsets.flatMap(encodeUint32),
        buildId3Frame('TIT2', [ID3_UTF8_ENCODING], title),
      ),
    );
  }
  const body = joinBytes(...frames);
  return joinBytes('ID3', [4, 0, 0], encodeSynchsafeInteger(body.length), body);
}

function buildRiffChunk(chunkId: string, ...parts: BytePart[]): Uint8Array {
  const body = joinBytes(...parts);
  return joinBytes(
    chunkId,
    encodeUint32(body.length).reverse(),
    body,
    new Uint8Array(body.length % 2),
  );
}

/** Returns a 16-bit mono WAV file. A `formatTag` other than PCM makes it unplayable. */
export function buildWavFile(
  tags: SampleTags,
  samples: Int16Array = new Int16Array(SAMPLE_RATE_HZ),
  formatTag: number = PCM_FORMAT_TAG,
  sampleRateHz: number = SAMPLE_RATE_HZ,
): Uint8Array {
  const rates = [sampleRateHz, sampleRateHz * 2].flatMap(rate => encodeUint32(rate).reverse());
  return buildRiffChunk(
    'RIFF',
    'WAVE',
    buildRiffChunk('fmt ', [formatTag, 0, 1, 0], rates, [2, 0, 16, 0]),
    buildRiffChunk('data', new Uint8Array(samples.buffer)),
    buildRiffChunk('id3 ', buildId3Tag(tags)),
  );
}
