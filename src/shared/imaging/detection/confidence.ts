'worklet';

import type { Corners } from '../types';
import { interpolateCorners } from '../geometry';
import type { Planes } from './planes';

/** What is known about the best candidate. */
export interface PageEvidence extends Interior {
  score: number;
  borderSideCount: number;
}

/** The ranking's features see only the strips beside the sides. */
interface Interior {
  /** There are thin dark strokes. */
  hasPrint: boolean;
  /** Most of it is nearly as light as the lightest surface in the image. */
  isLight: boolean;
}

const GRID_SIZE = 24;
/** Reduced text is darker than this against its paper, and wood grain is fainter. */
const MIN_INK_LEVELS = 15;
/** About one row of text. */
const MIN_INK_SAMPLE_COUNT = 5;
/** Relative to white. Admits shaded paper, but not a dark keyboard, whose gaps look like print. */
const MIN_PAPER_BRIGHTNESS = 0.7;
/** Below 0, because near-duplicate candidates share a page's probability. */
const MIN_SCORE = -1.5;

/** Samples a grid inside `region`, whose corners are in pixels. */
export function measureInterior(
  { width, height, luma, background }: Planes,
  region: Corners,
  whiteLuma: number,
): Interior {
  let sampleCount = 0;
  let inkCount = 0;
  let lightCount = 0;
  for (let row = 1; row < GRID_SIZE; row++) {
    const start = interpolateCorners(region, 0, row / GRID_SIZE);
    const end = interpolateCorners(region, 1, row / GRID_SIZE);
    for (let column = 1; column < GRID_SIZE; column++) {
      const x = start.x + ((end.x - start.x) * column) / GRID_SIZE;
      const y = start.y + ((end.y - start.y) * column) / GRID_SIZE;
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const index = (y | 0) * width + (x | 0);
      sampleCount++;
      if (background[index] - luma[index] >= MIN_INK_LEVELS) inkCount++;
      if (background[index] > MIN_PAPER_BRIGHTNESS * whiteLuma) lightCount++;
    }
  }
  return { hasPrint: inkCount >= MIN_INK_SAMPLE_COUNT, isLight: lightCount > sampleCount / 2 };
}

/** Returns whether the candidate is a page. One with print on light paper needs only `minPrintedScore`. */
export function isConfident(
  { score, borderSideCount, hasPrint, isLight }: PageEvidence,
  minPrintedScore: number,
): boolean {
  // With only two edges in view, print is all that tells a page from a plank.
  if (borderSideCount > 1 && !hasPrint) return false;
  return score > (hasPrint && isLight ? minPrintedScore : MIN_SCORE);
}
