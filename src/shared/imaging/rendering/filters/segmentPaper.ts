'worklet';

import { hasColorPattern, isShadowColor } from './colorCast';
import { EDGE_RADIUS, findSmoothRegions, type Region } from './findSmoothRegions';
import { closeMask, dilateMask, fillHoles } from './morphology';
import type { Color, ColorGrid } from './planes';

/** A smaller smooth region at the border is more likely a part of a picture than a shadow. */
const MIN_SHADOW_AREA_FRACTION = 0.002;
/** With less visible paper than this, the page is a picture, and its lighting is unknown. */
const MIN_PAPER_AREA_FRACTION = 0.1;
/** Half the width, in cells, of the widest penumbra that is steep enough to count as an edge. */
const PENUMBRA_RADIUS = 6;
/** Smooth paper is at least this bright relative to what encloses it; creases are shallow. */
const MIN_CREASE_BRIGHTNESS = 0.82;
/** A penumbra is not darker than what encloses it, except for noise. */
const MIN_PENUMBRA_BRIGHTNESS = 0.95;

/** The portrait on an identity card covers more than the remainder. */
const MAX_CARD_PAPER_FRACTION = 0.88;

interface PaperSegmentation {
  /** 255 for bare paper, lit or shadowed; 0 for pictures, fills and background. */
  mask: Uint8Array;
  color: Color;
}

/** Brightness is squared, so that a white margin outranks a larger dark fill. */
function scorePaperRegion({ cellIndices, meanColor }: Region): number {
  const brightness = Math.min(meanColor[0], meanColor[1], meanColor[2]) + meanColor[1];
  return cellIndices.length * brightness * brightness;
}

/** The caster of a shadow is outside the page, so the shadow crosses the border. Print does not. */
function isShadowRegion(region: Region, paperColor: Color, cellCount: number): boolean {
  return (
    region.touchesBorder &&
    region.cellIndices.length >= MIN_SHADOW_AREA_FRACTION * cellCount &&
    isShadowColor(region.meanColor, paperColor)
  );
}

/** The darkest channel shows coloured print as well as dark print. */
function computeDarkestPlane({ planes: [red, green, blue] }: ColorGrid): Uint8Array {
  const plane = red.slice();
  for (let index = 0; index < plane.length; index++) {
    if (green[index] < plane[index]) plane[index] = green[index];
    if (blue[index] < plane[index]) plane[index] = blue[index];
  }
  return plane;
}

/** Adds the penumbras between paper regions, and removes pictures that fade into the paper. */
function refineMask(grid: ColorGrid, regionMask: Uint8Array, paperColor: Color): Uint8Array {
  const [red, green, blue] = grid.planes;
  const darkestPlane = computeDarkestPlane(grid);
  const enclosingPlane = fillHoles(darkestPlane, grid);
  const mask = closeMask(regionMask, grid, PENUMBRA_RADIUS);
  for (let index = 0; index < mask.length; index++) {
    if (mask[index] === 0) continue;
    const brightness = darkestPlane[index] / enclosingPlane[index];
    const isPaper =
      regionMask[index] > 0
        ? brightness >= MIN_CREASE_BRIGHTNESS
        : brightness >= MIN_PENUMBRA_BRIGHTNESS &&
          isShadowColor([red[index], green[index], blue[index]], paperColor);
    if (!isPaper) mask[index] = 0;
  }
  return mask;
}

/**
 * Finds the bare paper in `grid`, a page without its text. Returns null for a picture, and for a
 * card whose pastel background would be mistaken for lighting.
 */
export function segmentPaper(grid: ColorGrid): PaperSegmentation | null {
  const cellCount = grid.width * grid.height;
  const regions = findSmoothRegions(grid);
  if (regions.length === 0) return null;
  const mainRegion = regions.reduce((best, region) =>
    scorePaperRegion(region) > scorePaperRegion(best) ? region : best,
  );
  const color = mainRegion.meanColor;

  const regionMask = new Uint8Array(cellCount);
  let paperCellCount = 0;
  for (const region of regions) {
    if (region !== mainRegion && !isShadowRegion(region, color, cellCount)) continue;
    for (const index of region.cellIndices) regionMask[index] = 255;
    paperCellCount += region.cellIndices.length;
  }
  const paperFraction = paperCellCount / cellCount;
  if (paperFraction < MIN_PAPER_AREA_FRACTION) return null;
  if (paperFraction < MAX_CARD_PAPER_FRACTION && hasColorPattern(grid, regionMask)) return null;
  return { mask: refineMask(grid, dilateMask(regionMask, grid, EDGE_RADIUS), color), color };
}
