'worklet';

import type { Point, Size } from '../types';
import type { Boundary } from './boundaries';
import { clampValue, computeCrossProduct, computePosition, intersectLines } from './geometry';
import { SAMPLE_SPACING_PX } from './lineSampling';

/** The point where another boundary crosses a boundary: a possible page corner. */
interface Crossing {
  point: Point;
  otherBoundaryIndex: number;
  /** Distance from the boundary's origin in pixels. */
  position: number;
  /** The nearest index into the boundary's prefix sums. */
  sampleIndex: number;
}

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

/** sin 45°: perspective rarely skews a page's right angle further. */
const MIN_CORNER_SINE = 0.7;
/** How far a corner may be out of view, as a fraction of the image's long side. */
const MAX_CORNER_OVERHANG = 0.1;
/** The short side of a card at arm's length, as a fraction of the image's long side. */
const MIN_SIDE_LENGTH = 0.11;
/** Admits a side that is mostly covered or curled, and keeps the number of quadrilaterals small. */
const MIN_SIDE_SUPPORT = 0.3;

function createCrossing(boundary: Boundary, point: Point, otherBoundaryIndex: number): Crossing {
  const position = computePosition(boundary, point);
  const sampleIndex = clampValue(Math.ceil(position / SAMPLE_SPACING_PX), 0, boundary.sampleCount);
  return { point, otherBoundaryIndex, position, sampleIndex };
}

/** Returns the crossings of each boundary, in ascending position. */
function findCrossings(boundaries: Boundary[], { width, height }: Size): Crossing[][] {
  const overhang = MAX_CORNER_OVERHANG * Math.max(width, height);
  const crossings = boundaries.map((): Crossing[] => []);
  boundaries.forEach((first, firstIndex) => {
    for (let secondIndex = 0; secondIndex < firstIndex; secondIndex++) {
      const second = boundaries[secondIndex];
      if (Math.abs(computeCrossProduct(first.direction, second.direction)) < MIN_CORNER_SINE)
        continue;
      const point = intersectLines(first, second);
      if (point.x < -overhang || point.x > width + overhang) continue;
      if (point.y < -overhang || point.y > height + overhang) continue;
      crossings[firstIndex].push(createCrossing(first, point, secondIndex));
      crossings[secondIndex].push(createCrossing(second, point, firstIndex));
    }
  });
  return crossings.map(list => list.sort((first, second) => first.position - second.position));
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
