import sumBy from 'lodash-es/sumBy';
import { decodeUtf8 } from '../../../../shared/lib';
import { BookError } from '../bookErrors';
import { MAX_ENTRY_COUNT, MAX_UNPACKED_BYTES } from '../bookLimits';

// Sizes and field offsets of the ZIP format's records. All fields are little-endian.
const END_RECORD = { signature: 0x06054b50, size: 22, directoryBytes: 12, directoryOffset: 16 };
const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  size: 56,
  directoryBytes: 40,
  directoryOffset: 48,
};
const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  size: 46,
  flags: 8,
  method: 10,
  compressedBytes: 20,
  sizeBytes: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const ENCRYPTED_FLAG = 1;
const ZIP64_MARKER = 0xffffffff;
const ZIP64_FIELD_ID = 1;
const EXTRA_HEADER_BYTES = 4;
// The longest archive comment, with room for the end records before it.
const MAX_TAIL_BYTES = 66_000;
const MAX_DIRECTORY_BYTES = 8_000_000;
const UNSAFE_PATH = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

export type ReadRange = (offset: number, length: number) => Promise<Uint8Array>;

export interface ZipEntry {
  name: string;
  headerOffset: number;
  compressedBytes: number;
  sizeBytes: number;
  method: number;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function findLastRecord(view: DataView, record: { signature: number; size: number }): number {
  for (let offset = view.byteLength - record.size; offset >= 0; offset--) {
    if (view.getUint32(offset, true) === record.signature) return offset;
  }
  throw new BookError('damaged', `ZIP record 0x${record.signature.toString(16)} is missing`);
}

function locateDirectory(tail: DataView): { offset: number; length: number } {
  const endOffset = findLastRecord(tail, END_RECORD);
  const offset = tail.getUint32(endOffset + END_RECORD.directoryOffset, true);
  const length = tail.getUint32(endOffset + END_RECORD.directoryBytes, true);
  if (offset !== ZIP64_MARKER && length !== ZIP64_MARKER) return { offset, length };
  const zip64Offset = findLastRecord(tail, ZIP64_END_RECORD);
  return {
    offset: readUint64(tail, zip64Offset + ZIP64_END_RECORD.directoryOffset),
    length: readUint64(tail, zip64Offset + ZIP64_END_RECORD.directoryBytes),
  };
}

/** Replaces each of `values` that is `ZIP64_MARKER` with the next value of the ZIP64 field. */
function resolveZip64Values(values: number[], extraFields: DataView): number[] {
  if (!values.includes(ZIP64_MARKER)) return values;
  let fieldOffset = 0;
  while (extraFields.getUint16(fieldOffset, true) !== ZIP64_FIELD_ID) {
    fieldOffset += EXTRA_HEADER_BYTES + extraFields.getUint16(fieldOffset + 2, true);
  }
  let valueIndex = 0;
  return values.map(value =>
    value === ZIP64_MARKER
      ? readUint64(extraFields, fieldOffset + EXTRA_HEADER_BYTES + 8 * valueIndex++)
      : value,
  );
}

/** Parses the directory record at the start of `bytes`. */
function parseRecord(bytes: Uint8Array): { entry: ZipEntry; recordLength: number } {
  const view = createDataView(bytes);
  const readUint16 = (offset: number): number => view.getUint16(offset, true);
  const readUint32 = (offset: number): number => view.getUint32(offset, true);
  if (bytes.length < DIRECTORY_RECORD.size || readUint32(0) !== DIRECTORY_RECORD.signature) {
    throw new BookError('damaged', 'ZIP directory record has no signature');
  }
  const nameEnd = DIRECTORY_RECORD.size + readUint16(DIRECTORY_RECORD.nameLength);
  const extraEnd = nameEnd + readUint16(DIRECTORY_RECORD.extraLength);
  const name = decodeUtf8(bytes.subarray(DIRECTORY_RECORD.size, nameEnd));
  if (UNSAFE_PATH.test(name)) {
    throw new BookError('unsafePath', `entry name "${name}" points outside the archive`);
  }
  if (readUint16(DIRECTORY_RECORD.flags) & ENCRYPTED_FLAG) {
    throw new BookError('drm', `entry "${name}" is encrypted`);
  }
  const [sizeBytes, compressedBytes, headerOffset] = resolveZip64Values(
    [
      DIRECTORY_RECORD.sizeBytes,
      DIRECTORY_RECORD.compressedBytes,
      DIRECTORY_RECORD.headerOffset,
    ].map(readUint32),
    createDataView(bytes.subarray(nameEnd, extraEnd)),
  );
  return {
    entry: {
      // Windows tools write backslashes, and macOS writes decomposed accents.
      name: name.replaceAll('\\', '/').normalize('NFC'),
      headerOffset,
      compressedBytes,
      sizeBytes,
      method: readUint16(DIRECTORY_RECORD.method),
    },
    recordLength: extraEnd + readUint16(DIRECTORY_RECORD.commentLength),
  };
}

/** Lists an archive without reading any entry, and rejects one that is unsafe or too large. */
export async function readZipDirectory(
  readRange: ReadRange,
  fileSizeBytes: number,
): Promise<ZipEntry[]> {
  const tailLength = Math.min(fileSizeBytes, MAX_TAIL_BYTES);
  const tail = await readRange(fileSizeBytes - tailLength, tailLength);
  const { offset, length } = locateDirectory(createDataView(tail));
  if (offset + length > fileSizeBytes) {
    throw new BookError('damaged', `ZIP directory at offset ${offset} ends outside the file`);
  }
  if (length > MAX_DIRECTORY_BYTES) {
    throw new BookError(
      'unpacksTooLarge',
      `directory length ${length} exceeds ${MAX_DIRECTORY_BYTES}`,
    );
  }

  const directory = await readRange(offset, length);
  const entries: ZipEntry[] = [];
  for (let recordOffset = 0; recordOffset < directory.length;) {
    const { entry, recordLength } = parseRecord(directory.subarray(recordOffset));
    entries.push(entry);
    recordOffset += recordLength;
  }
  const unpackedBytes = sumBy(entries, entry => entry.sizeBytes);
  if (entries.length > MAX_ENTRY_COUNT || unpackedBytes > MAX_UNPACKED_BYTES) {
    throw new BookError(
      'unpacksTooLarge',
      `${entries.length} entries unpack to ${unpackedBytes} bytes`,
    );
  }
  return entries;
}
