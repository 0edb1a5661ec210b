'worklet';

import type { Corners, LumaImage, Point } from '../types';
import { convertToPixels, interpolateCorners } from '../geometry';
import { computeQuantile } from './statistics';

/** The steepest luma transition on a scan line. */
interface Transition {
  contrast: number;
  /** Contrast divided by the steepest slope, so it depends on neither exposure nor ink. */
  widthPx: number;
}

/** Motion blurs only the edges across it, so each of these directions is measured separately. */
const SCAN_DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: 1, y: -1 },
];
/** Scan lines are centred on a grid that includes the page's sides, the only edges of a blank page. */
const GRID_SIZE = 6;
const SCAN_RADIUS = 10;
/** Contrast is measured this many steps to either side of the steepest slope. */
const CONTRAST_RADIUS = 6;
/** Fainter transitions cannot be told from the sensor noise of a dim frame. */
const MIN_CONTRAST = 12;
/** Transitions below this fraction of the strongest one are noise or the residue of blurred text. */
const MIN_RELATIVE_CONTRAST = 0.4;
/** Fewer transitions in a direction are no evidence of blur. */
const MIN_TRANSITION_COUNT = 3;
/** Below the median, since shadows and oblique edges are wide in a sharp frame too. */
const WIDTH_QUANTILE = 0.3;
/** An edge in focus is 2 to 3.5 px wide by this measure. */
const MAX_SHARP_WIDTH_PX = 5;

/** Returns the grid points over `region` whose scan lines are inside `frame`. */
function listScanCenters(frame: LumaImage, region: Corners): Point[] {
  const corners = convertToPixels(region, frame);
  const margin = SCAN_RADIUS + CONTRAST_RADIUS;
  const centers: Point[] = [];
  for (let row = 0; row < GRID_SIZE; row++) {
    for (let column = 0; column < GRID_SIZE; column++) {
      const { x, y } = interpolateCorners(corners, column / (GRID_SIZE - 1), row / (GRID_SIZE - 1));
      centers.push({ x: Math.round(x), y: Math.round(y) });
    }
  }
  return centers.filter(
    ({ x, y }) =>
      x >= margin && y >= margin && x < frame.width - margin && y < frame.height - margin,
  );
}

function measureTransition(
  { width, pixels }: LumaImage,
  center: Point,
  direction: Point,
): Transition {
  const stride = direction.y * width + direction.x;
  const centerIndex = center.y * width + center.x;
  let steepestIndex = centerIndex;
  let steepestSlope = 1;
  for (let step = -SCAN_RADIUS; step < SCAN_RADIUS; step++) {
    const index = centerIndex + step * stride;
    // A central difference halves the slope that noise adds.
    const difference = (pixels[index + stride] - pixels[index - stride]) / 2;
    const slope = difference < 0 ? -difference : difference;
    if (slope <= steepestSlope) continue;
    steepestSlope = slope;
    steepestIndex = index;
  }
  let minimum = 255;
  let maximum = 0;
  for (let step = -CONTRAST_RADIUS; step <= CONTRAST_RADIUS; step++) {
    const luma = pixels[steepestIndex + step * stride];
    if (luma < minimum) minimum = luma;
    if (luma > maximum) maximum = luma;
  }
  const contrast = maximum - minimum;
  return { contrast, widthPx: contrast / steepestSlope };
}

function isDirectionSharp(frame: LumaImage, centers: Point[], direction: Point): boolean {
  const transitions = centers.map(center => measureTransition(frame, center, direction));
  const maxContrast = Math.max(...transitions.map(({ contrast }) => contrast));
  const minContrast = Math.max(MIN_CONTRAST, MIN_RELATIVE_CONTRAST * maxContrast);
  const widths = transitions
    .filter(({ contrast }) => contrast >= minContrast)
    .map(({ widthPx }) => widthPx);
  return (
    widths.length < MIN_TRANSITION_COUNT ||
    computeQuantile(widths, WIDTH_QUANTILE) <= MAX_SHARP_WIDTH_PX
  );
}

/** Returns false if the edges in `region` (fractional corners) are blurred in any direction. */
export function isRegionSharp(frame: LumaImage, region: Corners): boolean {
  const centers = listScanCenters(frame, region);
  return SCAN_DIRECTIONS.every(direction => isDirectionSharp(frame, centers, direction));
}
