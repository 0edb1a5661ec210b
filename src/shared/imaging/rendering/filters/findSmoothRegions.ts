'worklet';

import { dilateMask } from './morphology';
import type { Color, ColorGrid } from './planes';

/** Adjacent cells differ by less under a soft shadow, and by more at the edge of a pale fill. */
const MAX_SMOOTH_STEP_RATIO = 0.03;
/** Added to the limit, in 8-bit levels, so that sensor noise does not split dim paper. */
const NOISE_LEVELS = 2;

/** Widening the edges closes the gap where the edge of a shadow crosses that of a picture. */
export const EDGE_RADIUS = 2;

export interface Region {
  cellIndices: number[];
  meanColor: Color;
  touchesBorder: boolean;
}

function markEdges({ width, height, planes }: ColorGrid): Uint8Array {
  const edgeMask = new Uint8Array(width * height);
  for (const plane of planes) {
    for (let index = 0; index < plane.length; index++) {
      const value = plane[index];
      const maxStep = value * MAX_SMOOTH_STEP_RATIO + NOISE_LEVELS;
      if (index % width > 0 && Math.abs(value - plane[index - 1]) > maxStep) {
        edgeMask[index] = edgeMask[index - 1] = 255;
      }
      if (index >= width && Math.abs(value - plane[index - width]) > maxStep) {
        edgeMask[index] = edgeMask[index - width] = 255;
      }
    }
  }
  return edgeMask;
}

/** Flood-fills from `seedIndex`, and adds the filled cells to `visitedMask`. */
function growRegion(grid: ColorGrid, visitedMask: Uint8Array, seedIndex: number): Region {
  const { width, height } = grid;
  const cellIndices: number[] = [];
  const visitCell = (index: number): void => {
    if (visitedMask[index] > 0) return;
    visitedMask[index] = 255;
    cellIndices.push(index);
  };

  let touchesBorder = false;
  visitCell(seedIndex);
  for (let queueIndex = 0; queueIndex < cellIndices.length; queueIndex++) {
    const index = cellIndices[queueIndex];
    const x = index % width;
    const y = (index - x) / width;
    if (x > 0) visitCell(index - 1);
    if (x < width - 1) visitCell(index + 1);
    if (y > 0) visitCell(index - width);
    if (y < height - 1) visitCell(index + width);
    if (x === 0 || y === 0 || x === width - 1 || y === height - 1) touchesBorder = true;
  }
  const meanColor = grid.planes.map(
    plane => cellIndices.reduce((sum, index) => sum + plane[index], 0) / cellIndices.length,
  );
  return { cellIndices, meanColor, touchesBorder };
}

/** Splits `grid` at its edges. Cells within `EDGE_RADIUS` of an edge belong to no region. */
export function findSmoothRegions(grid: ColorGrid): Region[] {
  const visitedMask = dilateMask(markEdges(grid), grid, EDGE_RADIUS);
  const regions: Region[] = [];
  for (let index = 0; index < visitedMask.length; index++) {
    if (visitedMask[index] === 0) regions.push(growRegion(grid, visitedMask, index));
  }
  return regions;
}
