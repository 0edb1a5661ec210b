'worklet';

import { fillHoles } from './morphology';
import type { ColorGrid } from './planes';

/** A block of blurred text is darker than this fraction of its margins. */
const MAX_BLOCK_BRIGHTNESS = 0.95;
/** Creases and stains cover less of a page than this, and blocks of text cover more. */
const MIN_BLOCK_AREA_FRACTION = 0.15;

/**
 * Where blur merges the lines, no paper shows between them, so `paperGrid` still contains the text
 * and dividing by it would erase the text. This raises such blocks to the level of their margins.
 */
export function removeBlurredText(paperGrid: ColorGrid): ColorGrid {
  const green = paperGrid.planes[1];
  const filledGreen = fillHoles(green, paperGrid);
  let blockCellCount = 0;
  for (let index = 0; index < green.length; index++) {
    if (green[index] < MAX_BLOCK_BRIGHTNESS * filledGreen[index]) blockCellCount++;
  }
  if (blockCellCount < MIN_BLOCK_AREA_FRACTION * green.length) return paperGrid;
  return { ...paperGrid, planes: paperGrid.planes.map(plane => fillHoles(plane, paperGrid)) };
}
