import mean from 'lodash-es/mean';
import type { Corners, LumaImage } from '../../../shared/imaging/types';

const GRID_SIZE = 6;
const SAMPLE_COUNT = 3600;
// The R2 sequence spreads samples evenly, without rows that could align with lines of text.
const SAMPLE_STEP_U = 0.7548776662;
const SAMPLE_STEP_V = 0.569840291;

/** The brightness of each cell of a coarse grid over the page, relative to the page's mean. */
export type PageSignature = number[];

/** The signature follows the page when the phone moves, and ignores changes of exposure. */
export function computePageSignature(frame: LumaImage, corners: Corners): PageSignature {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const lumaSums = new Array<number>(GRID_SIZE ** 2).fill(0);
  const sampleCounts = new Array<number>(GRID_SIZE ** 2).fill(0);

  function interpolateAxis(axis: 'x' | 'y', u: number, v: number): number {
    const top = topLeft[axis] + (topRight[axis] - topLeft[axis]) * u;
    const bottom = bottomLeft[axis] + (bottomRight[axis] - bottomLeft[axis]) * u;
    return top + (bottom - top) * v;
  }

  for (let sampleIndex = 0; sampleIndex < SAMPLE_COUNT; sampleIndex++) {
    const u = (sampleIndex * SAMPLE_STEP_U) % 1;
    const v = (sampleIndex * SAMPLE_STEP_V) % 1;
    const x = Math.round(interpolateAxis('x', u, v) * (frame.width - 1));
    const y = Math.round(interpolateAxis('y', u, v) * (frame.height - 1));
    const cellIndex = Math.floor(v * GRID_SIZE) * GRID_SIZE + Math.floor(u * GRID_SIZE);
    lumaSums[cellIndex] += frame.pixels[y * frame.width + x];
    sampleCounts[cellIndex] += 1;
  }

  const cellMeans = lumaSums.map((sum, cellIndex) => sum / sampleCounts[cellIndex]);
  const pageMean = Math.max(1, mean(cellMeans));
  return cellMeans.map(cellMean => cellMean / pageMean);
}

/** Returns the mean difference between cells, as a fraction of the page's brightness. */
export function compareSignatures(first: PageSignature, second: PageSignature): number {
  return mean(first.map((value, cellIndex) => Math.abs(value - second[cellIndex])));
}
