'worklet';

import type { SkRect } from '@shopify/react-native-skia';
import type { Size } from '../../types';
import { dilateMask } from './morphology';
import type { ColorGrid } from './planes';

/** Reduction lightens a hairline, so a cell counts as ink slightly above the white point. */
const HAIRLINE_MARGIN = 0.015;
/** Includes the soft outline of a stroke that lies in the next cell. */
const OUTLINE_RADIUS = 1;

/** Returns a mask that is 0 where a cell and its neighbours are blank paper. */
export function buildContentMask(
  darkestGrid: ColorGrid,
  paperGrid: ColorGrid,
  whitePoint: number,
): Uint8Array {
  const mask = new Uint8Array(paperGrid.width * paperGrid.height);
  const inkThreshold = whitePoint + HAIRLINE_MARGIN;
  darkestGrid.planes.forEach((plane, channel) => {
    const paperPlane = paperGrid.planes[channel];
    for (let index = 0; index < plane.length; index++) {
      if (plane[index] < inkThreshold * paperPlane[index]) mask[index] = 255;
    }
  });
  return dilateMask(mask, paperGrid, OUTLINE_RADIUS);
}

/** Returns each horizontal run of nonzero cells of `mask`, in whole pixels of `pageSize`. */
export function listContentRects(mask: Uint8Array, gridSize: Size, pageSize: Size): SkRect[] {
  const getX = (column: number): number => Math.round((column * pageSize.width) / gridSize.width);
  const getY = (row: number): number => Math.round((row * pageSize.height) / gridSize.height);
  const rects: SkRect[] = [];
  for (let row = 0; row < gridSize.height; row++) {
    const y = getY(row);
    const height = getY(row + 1) - y;
    for (let column = 0; column < gridSize.width; column++) {
      if (mask[row * gridSize.width + column] === 0) continue;
      const x = getX(column);
      while (column < gridSize.width && mask[row * gridSize.width + column] > 0) column++;
      rects.push({ x, y, width: getX(column) - x, height });
    }
  }
  return rects;
}
