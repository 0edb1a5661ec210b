import type { LumaImage } from '../../shared/imaging/types';

const TARGET_LONG_SIDE_PIXELS = 640;

interface LumaPlane {
  bytes: Uint8Array;
  bytesPerRow: number;
  width: number;
  height: number;
}

/**
 * Copies `plane` without its row padding. The camera treats the requested resolution only as a
 * target, so a plane of at least twice `TARGET_LONG_SIDE_PIXELS` is also subsampled.
 */
export function packLumaPlane(plane: LumaPlane): LumaImage {
  'worklet';
  const { bytes, bytesPerRow } = plane;
  const longSide = Math.max(plane.width, plane.height);
  const step = Math.max(1, Math.floor(longSide / TARGET_LONG_SIDE_PIXELS));
  const width = Math.floor(plane.width / step);
  const height = Math.floor(plane.height / step);
  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    const sourceOffset = y * step * bytesPerRow;
    const targetOffset = y * width;
    if (step === 1) {
      pixels.set(bytes.subarray(sourceOffset, sourceOffset + width), targetOffset);
    } else {
      for (let x = 0; x < width; x++) pixels[targetOffset + x] = bytes[sourceOffset + x * step];
    }
  }
  return { width, height, pixels };
}
