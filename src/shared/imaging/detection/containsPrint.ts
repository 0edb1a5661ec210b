'worklet';

import type { Corners } from '../types';
import { interpolateCorners } from './geometry';
import type { Planes } from './planes';

const GRID_SIZE = 24;
/** Reduced text is darker than this against its paper, and wood grain is fainter. */
const MIN_INK_LEVELS = 15;
/** About one row of text. */
const MIN_INK_SAMPLE_COUNT = 5;

/** Returns whether there are thin dark strokes inside `region`, whose corners are in pixels. */
export function containsPrint(
  { width, height, luma, background }: Planes,
  region: Corners,
): boolean {
  let inkSampleCount = 0;
  for (let row = 1; row < GRID_SIZE; row++) {
    for (let column = 1; column < GRID_SIZE; column++) {
      const { x, y } = interpolateCorners(region, column / GRID_SIZE, row / GRID_SIZE);
      if (x < 0 || y < 0 || x >= width || y >= height) continue;
      const index = Math.floor(y) * width + Math.floor(x);
      if (background[index] - luma[index] >= MIN_INK_LEVELS) inkSampleCount++;
    }
  }
  return inkSampleCount >= MIN_INK_SAMPLE_COUNT;
}
