'worklet';

import type { Size } from '../../types';

/** Each round follows a dark area around two more bends, and a shadow has few. */
const HOLE_FILL_ROUND_COUNT = 2;

/** Transposing lets a second call dilate the columns. The output is XORed with `outputBitMask`. */
function dilateRowsAndTranspose(
  plane: Uint8Array,
  width: number,
  radius: number,
  outputBitMask: number,
): Uint8Array {
  const height = plane.length / width;
  const output = new Uint8Array(plane.length);
  for (let y = 0; y < height; y++) {
    const row = plane.subarray(y * width, (y + 1) * width);
    let maximum = 0;
    let maximumX = 0;
    let nextX = 0;
    for (let x = 0; x < width; x++) {
      // The window is scanned again only when its maximum has left it.
      if (maximumX < x - radius) {
        maximum = 0;
        nextX = x - radius;
      }
      for (; nextX <= x + radius && nextX < width; nextX++) {
        if (row[nextX] < maximum) continue;
        maximum = row[nextX];
        maximumX = nextX;
      }
      output[x * height + y] = maximum ^ outputBitMask;
    }
  }
  return output;
}

function dilateAndInvert(plane: Uint8Array, { width, height }: Size, radius: number): Uint8Array {
  const transposedPlane = dilateRowsAndTranspose(plane, width, radius, 0);
  return dilateRowsAndTranspose(transposedPlane, height, radius, 0xff);
}

/** Morphological closing: removes dark details up to 2 × `radius` wide and moves no other edge. */
export function closePlane(plane: Uint8Array, size: Size, radius: number): Uint8Array {
  return dilateAndInvert(dilateAndInvert(plane, size, radius), size, radius);
}

/** Grows the areas of `value` in `mask` (0 or 255) run by run, which is faster than cell by cell. */
function growRuns(
  mask: Uint8Array,
  { width, height }: Size,
  radius: number,
  value: number,
): Uint8Array {
  const output = mask.slice();
  for (let y = 0; y < height; y++) {
    const row = mask.subarray(y * width, (y + 1) * width);
    let start = row.indexOf(value);
    while (start >= 0) {
      const end = row.indexOf(255 - value, start);
      const left = Math.max(0, start - radius);
      const right = end < 0 ? width : Math.min(width, end + radius);
      const lastY = Math.min(height - 1, y + radius);
      for (let outputY = Math.max(0, y - radius); outputY <= lastY; outputY++) {
        output.fill(value, outputY * width + left, outputY * width + right);
      }
      start = end < 0 ? -1 : row.indexOf(value, end);
    }
  }
  return output;
}

export function dilateMask(mask: Uint8Array, size: Size, radius: number): Uint8Array {
  return growRuns(mask, size, radius, 255);
}

/** Equals `closePlane` for a plane of 0 and 255. */
export function closeMask(mask: Uint8Array, size: Size, radius: number): Uint8Array {
  return growRuns(dilateMask(mask, size, radius), size, radius, 0);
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
        const value = plane[index];
        if (output[index] === value) continue;
        const level = Math.min(output[index], output[index - step], output[index - step * width]);
        output[index] = level > value ? level : value;
      }
    }
  }
  return output;
}
