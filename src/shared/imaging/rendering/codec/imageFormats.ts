'worklet';

const JPEG_MARKER_PREFIX = 0xff;
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
/** Length, type and checksum. */
const PNG_CHUNK_OVERHEAD_BYTES = 12;
const RIFF_HEADER_BYTES = 8;
const GIF_TRAILER = 0x3b;

function hasSignature(bytes: Uint8Array, offset: number, signature: string): boolean {
  return signature.split('').every((text, index) => bytes[offset + index] === text.charCodeAt(0));
}

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Skips whole segments, because an EXIF thumbnail contains markers of its own. */
function findJpegScanOffset(bytes: Uint8Array): number | null {
  const view = createDataView(bytes);
  let offset = 2;
  while (offset + 4 <= bytes.length) {
    const isMarker =
      bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_MARKER_PREFIX;
    if (isMarker && bytes[offset + 1] === JPEG_START_OF_SCAN) return offset;
    // Decoders tolerate padding between segments.
    offset += isMarker ? 2 + view.getUint16(offset + 2) : 1;
  }
  return null;
}

/** The end marker need not end the file: cameras append gain maps and video clips. */
function isCompleteJpeg(bytes: Uint8Array): boolean {
  const scanOffset = findJpegScanOffset(bytes);
  if (scanOffset === null) return false;
  let offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (offset > scanOffset) {
    if (bytes[offset - 1] === JPEG_MARKER_PREFIX) return true;
    offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE, offset - 1);
  }
  return false;
}

function isCompletePng(bytes: Uint8Array): boolean {
  const view = createDataView(bytes);
  let offset = PNG_SIGNATURE.length;
  while (offset + PNG_CHUNK_OVERHEAD_BYTES <= bytes.length) {
    if (hasSignature(bytes, offset + 4, 'IEND')) return true;
    offset += PNG_CHUNK_OVERHEAD_BYTES + view.getUint32(offset);
  }
  return false;
}

export function isJpeg(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 0, '\xff\xd8');
}

/**
 * Returns true for a JPEG, PNG, WebP or GIF file that is not truncated. Skia reports no error for
 * a truncated file: it fills the missing rows.
 */
export function isCompleteImage(bytes: Uint8Array): boolean {
  if (isJpeg(bytes)) return isCompleteJpeg(bytes);
  if (hasSignature(bytes, 0, PNG_SIGNATURE)) return isCompletePng(bytes);
  if (hasSignature(bytes, RIFF_HEADER_BYTES, 'WEBP')) {
    return RIFF_HEADER_BYTES + createDataView(bytes).getUint32(4, true) <= bytes.length;
  }
  return hasSignature(bytes, 0, 'GIF8') && bytes[bytes.length - 1] === GIF_TRAILER;
}
