'worklet';

import type { Point, Size } from '../types';
import type { Boundary } from './boundaries';
import { clampValue, computeCrossProduct, computePosition, intersectLines } from '../geometry';
import { SAMPLE_SPACING_PX } from './lineSampling';

/** The point where another boundary crosses a boundary: a possible page corner. */
export interface Crossing {
  point: Point;
  otherBoundaryIndex: number;
  /** Distance from the boundary's origin in pixels. */
  position: number;
  /** The nearest index into the boundary's prefix sums. */
  sampleIndex: number;
  /** The boundary's edge support (0..1) just before and just after `position`. */
  supportBefore: number;
  supportAfter: number;
}

/** sin 45°: perspective rarely skews a page's right angle further. */
const MIN_CORNER_SINE = 0.7;
/** How far a corner may be out of view, as a fraction of the image's long side. */
const MAX_CORNER_OVERHANG = 0.1;
/** Long enough to reach past the rounded corner of a card. */
export const CORNER_SAMPLE_COUNT = 6;
/** Samples skipped on each side of a crossing, since blur extends an edge that far. */
export const BLURRED_SAMPLE_COUNT = 1;

/** Returns the mean of `count` samples from `startIndex`. Samples out of view count as 0. */
export function averageWindow(prefixSums: Float32Array, startIndex: number, count: number): number {
  const sampleCount = prefixSums.length - 1;
  const endIndex = startIndex + count;
  if (endIndex <= 0 || startIndex >= sampleCount) return 0;
  const endSum = prefixSums[endIndex < sampleCount ? endIndex : sampleCount];
  return (endSum - prefixSums[startIndex > 0 ? startIndex : 0]) / count;
}

function createCrossing(boundary: Boundary, point: Point, otherBoundaryIndex: number): Crossing {
  const position = computePosition(boundary, point);
  const index = Math.ceil(position / SAMPLE_SPACING_PX);
  return {
    point,
    otherBoundaryIndex,
    position,
    sampleIndex: clampValue(index, 0, boundary.sampleCount),
    supportBefore: averageWindow(
      boundary.edge.support,
      index - BLURRED_SAMPLE_COUNT - CORNER_SAMPLE_COUNT,
      CORNER_SAMPLE_COUNT,
    ),
    supportAfter: averageWindow(
      boundary.edge.support,
      index + BLURRED_SAMPLE_COUNT,
      CORNER_SAMPLE_COUNT,
    ),
  };
}

/** Returns the crossings of each boundary, in ascending position. */
export function findCrossings(boundaries: Boundary[], { width, height }: Size): Crossing[][] {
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
