'worklet';

import type { Size } from '../../types';

/** Every size field of a PNG, WebP or GIF header lies within this many bytes. */
const MIN_FILE_BYTES = 30;
const JPEG_MARKER_PREFIX = 0xff;
/** Baseline, extended and progressive frames, with Huffman or arithmetic coding. */
const JPEG_START_OF_FRAME_MARKERS = [0xc0, 0xc1, 0xc2, 0xc9, 0xca];
const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = 0xd9;
/** Marker, length, precision, height and width. */
const JPEG_FRAME_HEADER_BYTES = 9;
const PNG_SIGNATURE = '\x89PNG\r\n\x1a\n';
/** Length, type and checksum. */
const PNG_CHUNK_OVERHEAD_BYTES = 12;
const RIFF_HEADER_BYTES = 8;
const WEBP_DIMENSION_MASK = 0x3fff;
const GIF_TRAILER = 0x3b;

function hasSignature(bytes: Uint8Array, offset: number, signature: string): boolean {
  return signature.split('').every((text, index) => bytes[offset + index] === text.charCodeAt(0));
}

/** Skips whole segments, because an EXIF thumbnail contains markers of its own. */
function findJpegSegment(bytes: Uint8Array, view: DataView, markers: number[]): number | null {
  let offset = 2;
  while (offset + JPEG_FRAME_HEADER_BYTES <= bytes.length) {
    const isMarker =
      bytes[offset] === JPEG_MARKER_PREFIX && bytes[offset + 1] !== JPEG_MARKER_PREFIX;
    if (isMarker && markers.includes(bytes[offset + 1])) return offset;
    // Decoders tolerate padding between segments.
    offset += isMarker ? 2 + view.getUint16(offset + 2) : 1;
  }
  return null;
}

/** The end marker need not end the file: cameras append gain maps and video clips. */
function hasJpegEndMarker(bytes: Uint8Array, scanOffset: number): boolean {
  let offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE);
  while (offset > scanOffset) {
    if (bytes[offset - 1] === JPEG_MARKER_PREFIX) return true;
    offset = bytes.lastIndexOf(JPEG_END_OF_IMAGE, offset - 1);
  }
  return false;
}

function readJpegSize(bytes: Uint8Array, view: DataView): Size | null {
  const frameOffset = findJpegSegment(bytes, view, JPEG_START_OF_FRAME_MARKERS);
  const scanOffset = findJpegSegment(bytes, view, [JPEG_START_OF_SCAN]);
  if (frameOffset === null || scanOffset === null) return null;
  if (!hasJpegEndMarker(bytes, scanOffset)) return null;
  return { width: view.getUint16(frameOffset + 7), height: view.getUint16(frameOffset + 5) };
}

function readPngSize(bytes: Uint8Array, view: DataView): Size | null {
  const size = { width: view.getUint32(16), height: view.getUint32(20) };
  let offset = PNG_SIGNATURE.length;
  while (offset + PNG_CHUNK_OVERHEAD_BYTES <= bytes.length) {
    if (hasSignature(bytes, offset + 4, 'IEND')) return size;
    offset += PNG_CHUNK_OVERHEAD_BYTES + view.getUint32(offset);
  }
  return null;
}

/** The first chunk is extended (VP8X, 24-bit sizes), lossless (VP8L) or lossy (14-bit sizes). */
function readWebpSize(bytes: Uint8Array, view: DataView): Size | null {
  const readWord = (offset: number): number => view.getUint32(offset, true);
  if (RIFF_HEADER_BYTES + readWord(4) > bytes.length) return null;
  if (hasSignature(bytes, 12, 'VP8X')) {
    return { width: (readWord(23) >>> 8) + 1, height: (readWord(26) >>> 8) + 1 };
  }
  if (hasSignature(bytes, 12, 'VP8L')) {
    return {
      width: (readWord(21) & WEBP_DIMENSION_MASK) + 1,
      height: ((readWord(21) >>> 14) & WEBP_DIMENSION_MASK) + 1,
    };
  }
  return {
    width: readWord(26) & WEBP_DIMENSION_MASK,
    height: (readWord(26) >>> 16) & WEBP_DIMENSION_MASK,
  };
}

function readGifSize(bytes: Uint8Array, view: DataView): Size | null {
  if (bytes[bytes.length - 1] !== GIF_TRAILER) return null;
  return { width: view.getUint16(6, true), height: view.getUint16(8, true) };
}

export function isJpeg(bytes: Uint8Array): boolean {
  return hasSignature(bytes, 0, '\xff\xd8');
}

/**
 * Returns the size in the header of a JPEG, PNG, WebP or GIF file, without EXIF orientation.
 * Returns null for other formats and for a truncated file, whose missing rows Skia would fill in.
 */
export function readStoredSize(bytes: Uint8Array): Size | null {
  if (bytes.length < MIN_FILE_BYTES) return null;
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (isJpeg(bytes)) return readJpegSize(bytes, view);
  if (hasSignature(bytes, 0, PNG_SIGNATURE)) return readPngSize(bytes, view);
  if (hasSignature(bytes, RIFF_HEADER_BYTES, 'WEBP')) return readWebpSize(bytes, view);
  return hasSignature(bytes, 0, 'GIF8') ? readGifSize(bytes, view) : null;
}
