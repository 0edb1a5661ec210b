const BLOCK_BYTES = 65_536;

export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

/** The members of `Blob` that music-metadata uses. React Native's own `Blob` cannot be read. */
interface FileBlob {
  size: number;
  type: string;
  slice(start: number, end: number): { arrayBuffer(): Promise<ArrayBuffer> };
}

/** Keeps the last block that it read, because parsers ask for a few bytes at a time. */
export function createFileBlob(readRange: ReadRange, sizeBytes: number): FileBlob {
  let block: { offset: number; bytes: Uint8Array } = { offset: 0, bytes: new Uint8Array(0) };

  async function readSlice(start: number, end: number): Promise<ArrayBuffer> {
    if (start < block.offset || end > block.offset + block.bytes.length) {
      block = { offset: start, bytes: await readRange(start, Math.max(end - start, BLOCK_BYTES)) };
    }
    return new Uint8Array(block.bytes.subarray(start - block.offset, end - block.offset)).buffer;
  }

  return {
    size: sizeBytes,
    type: '',
    slice: (start, end) => ({ arrayBuffer: () => readSlice(start, end) }),
  };
}
