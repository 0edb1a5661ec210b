import { Inflate } from 'fflate';
import { BookError } from '../bookErrors';
import { MAX_ENTRY_BYTES } from '../bookLimits';
import { createDataView, type ReadRange, type ZipEntry } from './zipDirectory';

const LOCAL_HEADER = { signature: 0x04034b50, size: 30, nameLength: 26, extraLength: 28 };
const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;
// Deflate expands at most about 1,000 times, so a false size is noticed within 16 MB.
const INFLATE_CHUNK_BYTES = 16_384;

function inflateEntry(compressed: Uint8Array, { name, sizeBytes }: ZipEntry): Uint8Array {
  const output = new Uint8Array(sizeBytes);
  let outputLength = 0;
  const inflater = new Inflate(chunk => {
    // This throws as soon as the data exceeds its declared size.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  try {
    for (let offset = 0; offset < compressed.length; offset += INFLATE_CHUNK_BYTES) {
      const endOffset = offset + INFLATE_CHUNK_BYTES;
      inflater.push(compressed.subarray(offset, endOffset), endOffset >= compressed.length);
    }
  } catch (error) {
    throw new BookError(
      'damaged',
      `entry "${name}" does not inflate to ${sizeBytes} bytes: ${error}`,
    );
  }
  return output.subarray(0, outputLength);
}

/** Reads only the ranges of the archive that hold `entry`. */
export async function readZipEntry(readRange: ReadRange, entry: ZipEntry): Promise<Uint8Array> {
  const { name, headerOffset, compressedBytes, sizeBytes, method } = entry;
  if (Math.max(sizeBytes, compressedBytes) > MAX_ENTRY_BYTES) {
    throw new BookError('unpacksTooLarge', `entry "${name}" exceeds ${MAX_ENTRY_BYTES} bytes`);
  }
  if (method !== STORED_METHOD && method !== DEFLATE_METHOD) {
    throw new BookError('damaged', `entry "${name}" uses compression method ${method}`);
  }
  const header = createDataView(await readRange(headerOffset, LOCAL_HEADER.size));
  if (
    header.byteLength < LOCAL_HEADER.size ||
    header.getUint32(0, true) !== LOCAL_HEADER.signature
  ) {
    throw new BookError('damaged', `entry "${name}" has no header at offset ${headerOffset}`);
  }
  const dataOffset =
    headerOffset +
    LOCAL_HEADER.size +
    header.getUint16(LOCAL_HEADER.nameLength, true) +
    header.getUint16(LOCAL_HEADER.extraLength, true);
  const data = await readRange(dataOffset, compressedBytes);
  return method === STORED_METHOD ? data : inflateEntry(data, entry);
}
