'worklet';

import type { RgbaImage, Size } from '../../types';
import { limitPixelCount, scaleSize } from '../sizes';
import { isWhitePaperColor } from './colorCast';
import { buildContentMask } from './contentMask';
import { estimateLevels, type Levels } from './estimateLevels';
import { inpaintGrid } from './inpaintGrid';
import { closePlane } from './morphology';
import { findQuantile, poolPixels, type Color, type ColorGrid } from './planes';
import { removeBlurredText } from './removeBlurredText';
import { segmentPaper } from './segmentPaper';

/** About one cell for each millimetre of A4, which resolves the edge of a hard shadow. */
const GRID_CELL_COUNT = 50_000;
/** Removes strokes up to six cells wide. Wider ones are segmented as fills. */
const TEXT_RADIUS = 3;
/** Ignores specular highlights on a laminated card. */
const HIGHLIGHT_QUANTILE = 0.99;
/** A few thousand cells determine the quantile. */
const HIGHLIGHT_SAMPLE_STRIDE = 11;
/** Limits the gain for a picture or card with no light area to 1.7. */
const MIN_HIGHLIGHT_LEVEL = 150;
/** A surface darker than this fraction of the highlights is a dark card, not white paper. */
const MIN_WHITE_PAPER_BRIGHTNESS = 0.6;

/** Leaves room for a logo or a filled table header. */
const MIN_TEXT_PAGE_PAPER_FRACTION = 0.95;

export interface Lighting extends Levels {
  /** The colour that bare paper has, or would have, in each cell. */
  paperGrid: ColorGrid;
  /** Nonzero for text on bare paper, and 0 for pictures and fills. */
  paperMask: Uint8Array;
  /** 0 for blank paper. */
  contentMask: Uint8Array;
  /** The paper's colour in the output, 0..1. Null for white paper. */
  paperTint: Color | null;
}

/** Returns the size of the image that `estimateLighting` takes: 2 × 2 pixels for each cell. */
export function getLightingSampleSize(pageSize: Size): Size {
  return scaleSize(limitPixelCount(scaleSize(pageSize, 0.5), GRID_CELL_COUNT), 2);
}

/** Returns the brightest level of the page, as it would be if all paper had `paperColor`. */
function findHighlightLevel(grid: ColorGrid, paperGrid: ColorGrid, paperColor: Color): number {
  const levels = grid.planes.map((plane, channel) => {
    const paperPlane = paperGrid.planes[channel];
    const histogram = new Uint32Array(256);
    for (let index = 0; index < plane.length; index += HIGHLIGHT_SAMPLE_STRIDE) {
      const level = Math.round((plane[index] * paperColor[channel]) / paperPlane[index]);
      histogram[level < 255 ? level : 255]++;
    }
    return findQuantile(histogram, HIGHLIGHT_QUANTILE);
  });
  return Math.max(...levels);
}

function createUniformGrid({ width, height }: Size, level: number): ColorGrid {
  const plane = new Uint8Array(width * height).fill(level);
  return { width, height, planes: [plane, plane, plane] };
}

/** Without visible paper, only the exposure can be corrected. */
function estimatePictureLighting(grid: ColorGrid): Lighting {
  const highlightLevel = findHighlightLevel(grid, createUniformGrid(grid, 1), [1, 1, 1]);
  return {
    paperGrid: createUniformGrid(grid, Math.max(MIN_HIGHLIGHT_LEVEL, highlightLevel)),
    paperMask: new Uint8Array(grid.width * grid.height),
    contentMask: new Uint8Array(grid.width * grid.height).fill(255),
    paperTint: null,
    sharpeningAmount: 0,
    blackPoint: 0,
    whitePoint: 1,
  };
}

function estimatePaperTint(paperColor: Color, highlightLevel: number): Color | null {
  const isBright = Math.max(...paperColor) >= MIN_WHITE_PAPER_BRIGHTNESS * highlightLevel;
  if (isBright && isWhitePaperColor(paperColor)) return null;
  return paperColor.map(value => value / Math.max(MIN_HIGHLIGHT_LEVEL, highlightLevel));
}

/** `page` is the warped page at the size that `getLightingSampleSize` returns. */
export function estimateLighting(page: RgbaImage): Lighting {
  // The brightest pixel of a cell is the paper between lines of text.
  const grid = poolPixels(page, Math.max);
  const textlessGrid = {
    ...grid,
    planes: grid.planes.map(plane => closePlane(plane, grid, TEXT_RADIUS)),
  };
  const paper = segmentPaper(textlessGrid);
  if (paper === null) return estimatePictureLighting(grid);

  const inpaintedGrid = inpaintGrid(textlessGrid, paper.mask, paper.color);
  // Levels come first, because blurred text would count as noise against the final grid.
  const levels = estimateLevels(page, inpaintedGrid, paper.mask);
  const paperGrid = removeBlurredText(inpaintedGrid);
  return {
    ...levels,
    paperGrid,
    paperMask: paper.mask,
    contentMask: buildContentMask(poolPixels(page, Math.min), paperGrid, levels.whitePoint),
    paperTint: estimatePaperTint(paper.color, findHighlightLevel(grid, paperGrid, paper.color)),
  };
}

/** Returns true if the filtered page is ink on white, without pictures. */
export function isTextPage({ paperMask, paperTint }: Lighting): boolean {
  const paperCellCount = paperMask.reduce((count, value) => (value > 0 ? count + 1 : count), 0);
  return paperTint === null && paperCellCount >= MIN_TEXT_PAGE_PAPER_FRACTION * paperMask.length;
}
