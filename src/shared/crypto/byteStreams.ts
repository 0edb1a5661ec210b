import type { FileSystem } from '../services';

/** Plaintext bytes in each encrypted chunk but the last, and the unit in which files are read. */
export const CHUNK_BYTES = 1024 * 1024;

/** Returns the next chunk of a stream, or null at its end. Calls must not overlap. */
export type ChunkReader = () => Promise<Uint8Array | null>;

/** Appends `chunk` to a stream. Calls must not overlap, and `chunk` must not change afterwards. */
export type ChunkWriter = (chunk: Uint8Array) => Promise<void>;

/** Random access to bytes of a known length. */
export interface ByteSource {
  sizeBytes: number;
  readRange(offset: number, length: number): Promise<Uint8Array>;
}

export function concatenateBytes(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function createMemorySource(bytes: Uint8Array): ByteSource {
  return {
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

export async function openFileSource(fileSystem: FileSystem, path: string): Promise<ByteSource> {
  return {
    sizeBytes: await fileSystem.getFileSize(path),
    readRange: (offset, length) => fileSystem.readRange(path, offset, length),
  };
}

export function createChunkReader(source: ByteSource): ChunkReader {
  let chunkIndex = 0;
  return async () => {
    const offset = chunkIndex++ * CHUNK_BYTES;
    return offset < source.sizeBytes ? source.readRange(offset, CHUNK_BYTES) : null;
  };
}

export async function pipeChunks(readChunk: ChunkReader, writeChunk: ChunkWriter): Promise<void> {
  for (let chunk = await readChunk(); chunk; chunk = await readChunk()) await writeChunk(chunk);
}

export async function readAllChunks(readChunk: ChunkReader): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  for (let chunk = await readChunk(); chunk; chunk = await readChunk()) chunks.push(chunk);
  return concatenateBytes(chunks);
}
