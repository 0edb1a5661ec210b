'worklet';

import type { Point, Size } from '../types';
import type { Boundary } from './boundaries';
import { CORNER_SAMPLE_COUNT, findCrossings, type Crossing } from './crossings';
import { SAMPLE_SPACING_PX } from './lineSampling';
import { measureOverrun } from './overrun';

/** The part of a boundary between two crossings, directed so that the page is on its right. */
export interface Side {
  /** The index in the result of `findSides`. */
  index: number;
  boundary: Boundary;
  boundaryIndex: number;
  start: Crossing;
  end: Crossing;
  direction: Point;
  length: number;
  /** The fraction of `length` that has an edge along it. */
  support: number;
}

/** The short side of a card at arm's length, as a fraction of the image's long side. */
const MIN_SIDE_LENGTH = 0.11;
/** Admits a side that is mostly covered or curled, and keeps the number of quadrilaterals small. */
const MIN_SIDE_SUPPORT = 0.35;
/** An edge with more overrun than this at both corners is a stripe, or part of a longer side. */
const MAX_OVERRUN = 0.9;

function overrunsBothCorners(boundary: Boundary, start: Crossing, end: Crossing): boolean {
  // Support is an upper bound of overrun, and is already known.
  if (start.supportBefore <= MAX_OVERRUN || end.supportAfter <= MAX_OVERRUN) return false;
  const { low, high } = measureOverrun(
    boundary,
    start.sampleIndex,
    end.sampleIndex,
    CORNER_SAMPLE_COUNT,
  );
  return low > MAX_OVERRUN && high > MAX_OVERRUN;
}

/** Returns each sufficiently long and supported side, once per direction. */
export function findSides(boundaries: Boundary[], size: Size): Side[] {
  const minLength = MIN_SIDE_LENGTH * Math.max(size.width, size.height);
  const sides: Side[] = [];
  findCrossings(boundaries, size).forEach((crossings, boundaryIndex) => {
    const boundary = boundaries[boundaryIndex];
    const { direction, edge, isImageBorder } = boundary;
    const reversed = { x: -direction.x, y: -direction.y };
    crossings.forEach((end, endIndex) => {
      for (let startIndex = 0; startIndex < endIndex; startIndex++) {
        const start = crossings[startIndex];
        if ((end.sampleIndex - start.sampleIndex) * SAMPLE_SPACING_PX < minLength) break;
        if (overrunsBothCorners(boundary, start, end)) continue;
        const length = end.position - start.position;
        const support =
          ((edge.support[end.sampleIndex] - edge.support[start.sampleIndex]) * SAMPLE_SPACING_PX) /
          length;
        if (support < MIN_SIDE_SUPPORT && !isImageBorder) continue;
        sides.push({
          index: sides.length,
          boundary,
          boundaryIndex,
          start,
          end,
          direction,
          length,
          support,
        });
        if (isImageBorder) continue;
        sides.push({
          index: sides.length,
          boundary,
          boundaryIndex,
          start: end,
          end: start,
          direction: reversed,
          length,
          support,
        });
      }
    });
  });
  return sides;
}
