'worklet';

import type { RgbaImage } from '../types';
import { computePoint, type Line } from '../geometry';

/** A point of the page's edge, in the coordinates of the detected side. */
export interface EdgePoint {
  position: number;
  offset: number;
}

/** The number of cross-sections that are searched along a side. */
const SECTION_COUNT = 32;
/** Covers the error of detection, 2 px at a quarter of the resolution, and a slight curl. */
const SEARCH_RADIUS_PX = 14;
const OFFSET_COUNT = 2 * SEARCH_RADIUS_PX + 1;
/** A step is measured between the pixels this far to either side, since edges are slightly blurred. */
const STEP_RADIUS_PX = 1;
/** Each cross-section averages pixels at these distances along the side, against noise. */
const AVERAGING_POSITIONS_PX = [-3, 0, 3];
/** The step in levels that has response 0.5. Saturation keeps bold print from outweighing the edge. */
const HALF_RESPONSE_LEVELS = 8;
/** The expected offset of the edge, from curl (per pixel of side length) and from detection. */
const CURL_TOLERANCE = 0.02;
const MIN_TOLERANCE_PX = 4;
/** The response forfeited at that offset, so that a picture near the margin does not attract the path. */
const OFFSET_PENALTY = 0.25;
/** The response that a path forfeits per pixel of shift between adjacent cross-sections. */
const SHIFT_PENALTY = 0.08;
const MAX_SHIFT_PX = 2;

/** Returns the RGB values across `side` at `position`, from its left to its right. */
function sampleSection(
  { width, height, pixels }: RgbaImage,
  side: Line,
  position: number,
): Float32Array {
  const radius = SEARCH_RADIUS_PX + STEP_RADIUS_PX;
  const valueCount = (2 * radius + 1) * 3;
  const colors = new Float32Array(valueCount);
  const weight = 1 / AVERAGING_POSITIONS_PX.length;
  const { x: directionX, y: directionY } = side.direction;
  for (const shift of AVERAGING_POSITIONS_PX) {
    let { x, y } = computePoint(side, position + shift, -radius);
    for (let index = 0; index < valueCount; index += 3, x -= directionY, y += directionX) {
      const column = x > 0 ? (x + 0.5) | 0 : 0;
      const row = y > 0 ? (y + 0.5) | 0 : 0;
      const byteIndex =
        ((row < height ? row : height - 1) * width + (column < width ? column : width - 1)) * 4;
      colors[index] += pixels[byteIndex] * weight;
      colors[index + 1] += pixels[byteIndex + 1] * weight;
      colors[index + 2] += pixels[byteIndex + 2] * weight;
    }
  }
  return colors;
}

/** Returns how much each offset of a cross-section looks like the page's edge. */
function computeResponses(colors: Float32Array, tolerancePx: number): Float32Array {
  const responses = new Float32Array(OFFSET_COUNT);
  for (let index = 0; index < OFFSET_COUNT; index++) {
    const outside = index * 3;
    const inside = (index + 2 * STEP_RADIUS_PX) * 3;
    const red = colors[inside] - colors[outside];
    const green = colors[inside + 1] - colors[outside + 1];
    const blue = colors[inside + 2] - colors[outside + 2];
    const step = Math.sqrt((red * red + green * green + blue * blue) / 3);
    const distance = (index - SEARCH_RADIUS_PX) / tolerancePx;
    responses[index] = step / (step + HALF_RESPONSE_LEVELS) - OFFSET_PENALTY * distance * distance;
  }
  return responses;
}

/** Returns one offset index per cross-section, maximising the total response (the Viterbi algorithm). */
function findBestPath(responses: Float32Array[]): number[] {
  let totals = new Float32Array(OFFSET_COUNT);
  const predecessors = responses.map(sectionResponses => {
    const nextTotals = new Float32Array(OFFSET_COUNT);
    const sectionPredecessors = new Uint8Array(OFFSET_COUNT);
    for (let index = 0; index < OFFSET_COUNT; index++) {
      let bestTotal = -Infinity;
      for (let shift = -MAX_SHIFT_PX; shift <= MAX_SHIFT_PX; shift++) {
        const previousIndex = index + shift;
        if (previousIndex < 0 || previousIndex >= OFFSET_COUNT) continue;
        const total = totals[previousIndex] - SHIFT_PENALTY * (shift < 0 ? -shift : shift);
        if (total <= bestTotal) continue;
        bestTotal = total;
        sectionPredecessors[index] = previousIndex;
      }
      nextTotals[index] = bestTotal + sectionResponses[index];
    }
    totals = nextTotals;
    return sectionPredecessors;
  });

  const path = [totals.indexOf(Math.max(...totals))];
  for (let section = responses.length - 1; section > 0; section--)
    path.unshift(predecessors[section][path[0]]);
  return path;
}

/** Follows the page's edge near the first `length` pixels of `side`. */
export function trackEdge(image: RgbaImage, side: Line, length: number): EdgePoint[] {
  const positions = Array.from(
    { length: SECTION_COUNT },
    (_, index) => ((index + 0.5) * length) / SECTION_COUNT,
  );
  const tolerancePx = Math.max(MIN_TOLERANCE_PX, CURL_TOLERANCE * length);
  const path = findBestPath(
    positions.map(position => computeResponses(sampleSection(image, side, position), tolerancePx)),
  );
  return positions.map((position, index) => ({ position, offset: path[index] - SEARCH_RADIUS_PX }));
}
