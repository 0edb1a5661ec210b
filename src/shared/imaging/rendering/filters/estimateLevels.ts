'worklet';

import type { RgbaImage } from '../../types';
import { findQuantile, type ColorGrid } from './planes';

/** Reflectance 1, the brightness of the paper, is this histogram bin. */
const PAPER_BIN = 200;
/** Paper grain and print showing through from the back are within this much of the paper. */
const PAPER_GRAIN = 0.05;
/** The paper estimate is a local maximum, so noise reaches this many median gaps below it. */
const NOISE_GAP_COUNT = 2.5;
/** A lower white point would erase pencil. */
const MIN_WHITE_POINT = 0.84;
/** The darkest tenth of the ink samples lie on the centres of strokes. */
const INK_QUANTILE = 0.1;
/** Strokes are about this much darker at full resolution than in the reduced page. */
const INK_BLUR_OFFSET = 0.2;
/** The upper bound limits the gain, so that dust on a blank page does not turn black. */
const MIN_BLACK_POINT = 0.1;
const MAX_BLACK_POINT = 0.48;

/** Sharpening of a noiseless page. It falls to 0 as noise takes the white point to its minimum. */
const MAX_SHARPENING_AMOUNT = 1.2;

export interface Levels {
  sharpeningAmount: number;
  /** The reflectances, relative to the paper, that become black and white. */
  blackPoint: number;
  whitePoint: number;
}

/** `page` has twice the width and height of `paperGrid`. Green stands in for luma. */
function buildHistogram(page: RgbaImage, paperGrid: ColorGrid, mask: Uint8Array): Uint32Array {
  const histogram = new Uint32Array(PAPER_BIN + 1);
  const paperGreen = paperGrid.planes[1];
  for (let y = 0; y < paperGrid.height; y++) {
    for (let x = 0; x < paperGrid.width; x++) {
      const index = y * paperGrid.width + x;
      if (mask[index] === 0) continue;
      const reflectance = page.pixels[2 * (y * page.width + x) * 4 + 1] / paperGreen[index];
      histogram[Math.round(reflectance * PAPER_BIN)]++;
    }
  }
  return histogram;
}

/** Sets the white point below the paper's noise, and the black point at the page's own ink. */
export function estimateLevels(page: RgbaImage, paperGrid: ColorGrid, mask: Uint8Array): Levels {
  const histogram = buildHistogram(page, paperGrid, mask);
  const medianGap = 1 - findQuantile(histogram, 0.5) / PAPER_BIN;
  const whitePoint = Math.max(MIN_WHITE_POINT, 1 - PAPER_GRAIN - NOISE_GAP_COUNT * medianGap);
  const inkHistogram = histogram.subarray(0, Math.floor(whitePoint * PAPER_BIN));
  const inkLevel = findQuantile(inkHistogram, INK_QUANTILE) / PAPER_BIN - INK_BLUR_OFFSET;
  const noiseMargin = (whitePoint - MIN_WHITE_POINT) / (1 - PAPER_GRAIN - MIN_WHITE_POINT);
  return {
    sharpeningAmount: MAX_SHARPENING_AMOUNT * noiseMargin,
    whitePoint,
    blackPoint: Math.min(MAX_BLACK_POINT, Math.max(MIN_BLACK_POINT, inkLevel)),
  };
}
