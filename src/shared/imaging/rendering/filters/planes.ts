'worklet';

import type { RgbaImage, Size } from '../../types';

/** Red, green and blue. */
export type Color = number[];

/** A low-resolution image with one plane each for red, green and blue. */
export interface ColorGrid extends Size {
  planes: Uint8Array[];
}

/** Halves `image`, reducing each channel of each 2 × 2 block with `selectValue`. No result is 0. */
export function poolPixels(
  image: RgbaImage,
  selectValue: (...values: number[]) => number,
): ColorGrid {
  const { pixels } = image;
  const width = image.width / 2;
  const height = image.height / 2;
  const rowBytes = image.width * 4;
  const planes = [0, 1, 2].map(channel => {
    const plane = new Uint8Array(width * height);
    for (let y = 0; y < height; y++) {
      for (let x = 0; x < width; x++) {
        const offset = 2 * (y * rowBytes + x * 4) + channel;
        const value = selectValue(
          pixels[offset],
          pixels[offset + 4],
          pixels[offset + rowBytes],
          pixels[offset + rowBytes + 4],
        );
        // Later steps divide by these values.
        plane[y * width + x] = value || 1;
      }
    }
    return plane;
  });
  return { width, height, planes };
}

/** Returns the lowest bin at which the cumulative count reaches `fraction` of the total. */
export function findQuantile(histogram: Uint32Array, fraction: number): number {
  let remainingCount = fraction * histogram.reduce((sum, count) => sum + count, 0);
  return histogram.findIndex(count => {
    remainingCount -= count;
    return remainingCount <= 0;
  });
}
