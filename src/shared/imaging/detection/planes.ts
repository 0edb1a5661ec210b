'worklet';

import type { LumaImage, RgbaImage, Size } from '../types';

/** The single-channel images that detection reads. */
export interface Planes extends Size {
  luma: Uint8Array;
  /** `luma` without thin dark strokes. `background - luma` is called ink. */
  background: Uint8Array;
  /** Blue-yellow and red-green differences around `NEUTRAL_CHROMA`; null for a luma frame. */
  chroma: { blue: Uint8ClampedArray; red: Uint8ClampedArray } | null;
}

/** Long side of a photo's planes in pixels. At this size, text is thin enough to suppress. */
export const DETECTION_DIMENSION = 256;
export const NEUTRAL_CHROMA = 128;
/** White paper and a white table differ by a few levels of chroma, which rounding must keep. */
const CHROMA_GAIN = 1.5;

/** Returns the maximum of each 3 × 3 neighbourhood. */
function dilatePlane(source: Uint8Array, { width, height }: Size): Uint8Array {
  const output = new Uint8Array(source.length);
  for (let y = 0; y < height; y++) {
    const aboveStride = y > 0 ? width : 0;
    const belowStride = y < height - 1 ? width : 0;
    const rowStart = y * width;
    const rowEnd = rowStart + width;
    let previousColumn = 0;
    let previousPair = 0;
    for (let index = rowStart; index < rowEnd; index++) {
      const above = source[index - aboveStride];
      const below = source[index + belowStride];
      let column = source[index];
      if (above > column) column = above;
      if (below > column) column = below;
      if (index > rowStart) output[index - 1] = column > previousPair ? column : previousPair;
      previousPair = column > previousColumn ? column : previousColumn;
      previousColumn = column;
    }
    output[rowEnd - 1] = previousPair;
  }
  return output;
}

/**
 * Returns the minimum of each 3 × 3 neighbourhood. It mirrors `dilatePlane` because a comparator
 * call per pixel would double the cost on Hermes.
 */
function erodePlane(source: Uint8Array, { width, height }: Size): Uint8Array {
  const output = new Uint8Array(source.length);
  for (let y = 0; y < height; y++) {
    const aboveStride = y > 0 ? width : 0;
    const belowStride = y < height - 1 ? width : 0;
    const rowStart = y * width;
    const rowEnd = rowStart + width;
    let previousColumn = 255;
    let previousPair = 255;
    for (let index = rowStart; index < rowEnd; index++) {
      const above = source[index - aboveStride];
      const below = source[index + belowStride];
      let column = source[index];
      if (above < column) column = above;
      if (below < column) column = below;
      if (index > rowStart) output[index - 1] = column < previousPair ? column : previousPair;
      previousPair = column < previousColumn ? column : previousColumn;
      previousColumn = column;
    }
    output[rowEnd - 1] = previousPair;
  }
  return output;
}

/** A morphological closing, which removes dark strokes up to 2 px wide. */
function suppressText(luma: Uint8Array, size: Size): Uint8Array {
  return erodePlane(dilatePlane(luma, size), size);
}

export function createLumaPlanes(image: LumaImage): Planes {
  const { width, height, pixels } = image;
  return { width, height, luma: pixels, background: suppressText(pixels, image), chroma: null };
}

function computeLuma({ width, height, pixels }: RgbaImage): Uint8Array {
  const pixelCount = width * height;
  const luma = new Uint8Array(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    // BT.601 coefficients in 8-bit fixed point.
    luma[index] = (77 * pixels[offset] + 150 * pixels[offset + 1] + 29 * pixels[offset + 2]) >> 8;
  }
  return luma;
}

export function createColorPlanes(image: RgbaImage): Planes {
  const { width, height, pixels } = image;
  const pixelCount = width * height;
  const luma = computeLuma(image);
  const background = suppressText(luma, image);
  const blue = new Uint8ClampedArray(pixelCount);
  const red = new Uint8ClampedArray(pixelCount);
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    const redValue = pixels[offset];
    const greenValue = pixels[offset + 1];
    // Black ink scales the paper's chroma as it scales luma. Undoing that suppresses text here too.
    const gain = (CHROMA_GAIN * (background[index] + 1)) / (luma[index] + 1);
    blue[index] = NEUTRAL_CHROMA + gain * (pixels[offset + 2] - (redValue + greenValue) / 2);
    red[index] = NEUTRAL_CHROMA + gain * (redValue - greenValue);
  }
  return { width, height, luma, background, chroma: { blue, red } };
}

/** Returns the values of `plane` at the centres of a `gridSize` × `gridSize` grid. */
export function sampleGrid(plane: Uint8Array, { width, height }: Size, gridSize: number): number[] {
  const values: number[] = [];
  for (let row = 0.5; row < gridSize; row++) {
    const rowStart = Math.floor((row * height) / gridSize) * width;
    for (let column = 0.5; column < gridSize; column++) {
      values.push(plane[rowStart + Math.floor((column * width) / gridSize)]);
    }
  }
  return values;
}
