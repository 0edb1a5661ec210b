'worklet';

import type { Boundary } from './boundaries';
import { averageWindow, BLURRED_SAMPLE_COUNT } from './crossings';

/** How far an edge continues (0..1) below and above a range of samples. A page's edge ends at its corners. */
interface Overrun {
  low: number;
  high: number;
}

/** An edge with less than this share of a side's contrast is wood grain, not the side's continuation. */
const MIN_CONTRAST_SHARE = 0.35;

function measureWindow(
  { edge }: Boundary,
  startIndex: number,
  count: number,
  minContrast: number,
): number {
  const support = averageWindow(edge.support, startIndex, count);
  if (support === 0) return 0;
  return Math.min(support, averageWindow(edge.contrast, startIndex, count) / minContrast);
}

/** Measures `count` samples past each end of the side from `lowIndex` to `highIndex`. */
export function measureOverrun(
  boundary: Boundary,
  lowIndex: number,
  highIndex: number,
  count: number,
): Overrun {
  const minContrast =
    MIN_CONTRAST_SHARE * averageWindow(boundary.edge.contrast, lowIndex, highIndex - lowIndex);
  return {
    low: measureWindow(boundary, lowIndex - BLURRED_SAMPLE_COUNT - count, count, minContrast),
    high: measureWindow(boundary, highIndex + BLURRED_SAMPLE_COUNT, count, minContrast),
  };
}
