'worklet';

import type { Size } from '../../types';
import type { ColorGrid } from './planes';

/** Neighbour distances in cells. Long ones carry values across a gap, and short ones smooth it. */
const RELAXATION_DISTANCES = [64, 32, 24, 16, 11, 8, 5, 3, 2, 1, 1];

/** Beyond this distance, a mean would spread a nearby shadow under a whole picture. */
const MAX_MEAN_DISTANCE = 5;

/** Sets each cell of `cellIndices` to the mean or median of its four neighbours at `distance`. */
function relaxCells(plane: Uint8Array, size: Size, cellIndices: number[], distance: number): void {
  const { width, height } = size;
  for (const index of cellIndices) {
    const x = index % width;
    const y = (index - x) / width;
    const left = plane[x >= distance ? index - distance : index - x];
    const right = plane[x + distance < width ? index + distance : index - x + width - 1];
    const above = plane[y >= distance ? index - distance * width : x];
    const below =
      plane[y + distance < height ? index + distance * width : (height - 1) * width + x];
    const sum = left + right + above + below;
    if (distance <= MAX_MEAN_DISTANCE) {
      plane[index] = (sum + 2) >> 2;
    } else {
      const extremeSum = Math.min(left, right, above, below) + Math.max(left, right, above, below);
      plane[index] = (sum - extremeSum + 1) >> 1;
    }
  }
}

/** Interpolates the cells where `mask` is 0 from the others, starting from `initialColor`. */
export function inpaintGrid(grid: ColorGrid, mask: Uint8Array, initialColor: number[]): ColorGrid {
  const unknownIndices: number[] = [];
  for (let index = 0; index < mask.length; index++) {
    if (mask[index] === 0) unknownIndices.push(index);
  }
  const planes = grid.planes.map((sourcePlane, channel) => {
    const plane = sourcePlane.slice();
    for (const index of unknownIndices) plane[index] = initialColor[channel];
    for (const distance of RELAXATION_DISTANCES) relaxCells(plane, grid, unknownIndices, distance);
    return plane;
  });
  return { width: grid.width, height: grid.height, planes };
}
