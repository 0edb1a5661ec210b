'worklet';

import type { LumaImage } from '../types';

/** Long side of the reduced frame in pixels. The live outline needs less precision than a crop. */
const REDUCED_DIMENSION = 224;

/**
 * Averages four pixels per output pixel. A full area average would read every pixel of `frame`,
 * which costs as much as detection.
 */
export function reduceFrame(frame: LumaImage): LumaImage {
  const { width: frameWidth, pixels: source } = frame;
  const scale = Math.max(frameWidth, frame.height) / REDUCED_DIMENSION;
  if (scale <= 1) return frame;
  const width = Math.floor(frameWidth / scale);
  const height = Math.floor(frame.height / scale);
  const columnGap = Math.round(scale / 2);
  const rowGap = columnGap * frameWidth;
  const pixels = new Uint8Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    const rowStart = Math.floor(y * scale) * frameWidth;
    for (let x = 0; x < width; x++, index++) {
      const top = rowStart + ((x * scale) | 0);
      const bottom = top + rowGap;
      pixels[index] =
        (source[top] + source[top + columnGap] + source[bottom] + source[bottom + columnGap]) >> 2;
    }
  }
  return { width, height, pixels };
}
