'worklet';

import type { Size } from '../../types';

/** Each round follows a dark area around two more bends, and a shadow has few. */
const HOLE_FILL_ROUND_COUNT = 2;

/** Transposing lets a second call dilate the columns. */
function dilateRowsAndTranspose(plane: Uint8Array, width: number, radius: number): Uint8Array {
  const height = plane.length / width;
  const output = new Uint8Array(plane.length);
  for (let y = 0; y < height; y++) {
    const rowStart = y * width;
    for (let x = 0; x < width; x++) {
      const firstIndex = rowStart + (x > radius ? x - radius : 0);
      const lastIndex = rowStart + (x + radius < width ? x + radius : width - 1);
      let maximum = 0;
      for (let index = firstIndex; index <= lastIndex; index++) {
        if (plane[index] > maximum) maximum = plane[index];
      }
      output[x * height + y] = maximum;
    }
  }
  return output;
}

export function dilatePlane(
  plane: Uint8Array,
  { width, height }: Size,
  radius: number,
): Uint8Array {
  return dilateRowsAndTranspose(dilateRowsAndTranspose(plane, width, radius), height, radius);
}

function invertInPlace(plane: Uint8Array): Uint8Array {
  for (let index = 0; index < plane.length; index++) plane[index] = 255 - plane[index];
  return plane;
}

/** Morphological closing: removes dark details up to 2 × `radius` wide and moves no other edge. */
export function closePlane(plane: Uint8Array, size: Size, radius: number): Uint8Array {
  const dilatedPlane = dilatePlane(plane, size, radius);
  return invertInPlace(dilatePlane(invertInPlace(dilatedPlane), size, radius));
}

/**
 * Greyscale reconstruction from the border: raises each dark area that does not reach the border
 * to the level that encloses it.
 */
export function fillHoles(plane: Uint8Array, { width, height }: Size): Uint8Array {
  const output = plane.slice();
  for (let y = 1; y < height - 1; y++) output.fill(255, y * width + 1, (y + 1) * width - 1);

  for (let sweepIndex = 0; sweepIndex < 2 * HOLE_FILL_ROUND_COUNT; sweepIndex++) {
    const step = sweepIndex % 2 === 0 ? 1 : -1;
    const origin = step === 1 ? 0 : plane.length - 1;
    for (let y = 1; y < height - 1; y++) {
      for (let x = 1; x < width - 1; x++) {
        const index = origin + step * (y * width + x);
        const level = Math.min(output[index], output[index - step], output[index - step * width]);
        output[index] = level > plane[index] ? level : plane[index];
      }
    }
  }
  return output;
}
