'worklet';

import type { Corners } from '../types';
import type { Side } from './sides';

/** Four sides that form a convex, clockwise cycle. */
export type Quadrilateral = [Side, Side, Side, Side];

/** One visible edge is no evidence of a page: any table has one. */
const MAX_BORDER_SIDE_COUNT = 2;
/** Bounds the cost of ranking. A typical photo has a few hundred, and a busy scene several thousand. */
export const MAX_QUADRILATERAL_COUNT = 1000;

export function getCorners(sides: Quadrilateral): Corners {
  return [sides[0].start.point, sides[1].start.point, sides[2].start.point, sides[3].start.point];
}

export function countBorderSides(sides: Quadrilateral): number {
  let count = 0;
  for (const side of sides) if (side.boundary.isImageBorder) count++;
  return count;
}

function isClockwiseTurn({ direction: first }: Side, { direction: second }: Side): boolean {
  return first.x * second.y > first.y * second.x;
}

/**
 * Returns each quadrilateral once, starting at its side with the highest `boundaryIndex`. `sides` is
 * in ascending `boundaryIndex`, so `MAX_QUADRILATERAL_COUNT` excludes the least salient lines.
 */
export function findQuadrilaterals(sides: Side[], boundaryCount: number): Quadrilateral[] {
  // A corner is keyed by its two boundaries, and a side by its start corner and its end's boundary.
  const sidesByCorner = new Array<Side[] | undefined>(boundaryCount ** 2).fill(undefined);
  const sideIndices = new Int32Array(boundaryCount ** 3).fill(-1);
  for (const side of sides) {
    const cornerKey = side.start.otherBoundaryIndex * boundaryCount + side.boundaryIndex;
    const cornerSides = sidesByCorner[cornerKey] ?? [];
    cornerSides.push(side);
    sidesByCorner[cornerKey] = cornerSides;
    sideIndices[cornerKey * boundaryCount + side.end.otherBoundaryIndex] = side.index;
  }

  const quadrilaterals: Quadrilateral[] = [];
  for (const first of sides) {
    const firstBoundary = first.boundaryIndex;
    const secondBoundary = first.end.otherBoundaryIndex;
    const fourthBoundary = first.start.otherBoundaryIndex;
    if (secondBoundary > firstBoundary || fourthBoundary > firstBoundary) continue;
    for (const second of sidesByCorner[firstBoundary * boundaryCount + secondBoundary] ?? []) {
      const thirdBoundary = second.end.otherBoundaryIndex;
      if (thirdBoundary > firstBoundary) continue;
      const thirdIndex =
        sideIndices[
          (secondBoundary * boundaryCount + thirdBoundary) * boundaryCount + fourthBoundary
        ];
      if (thirdIndex < 0) continue;
      const fourthIndex =
        sideIndices[
          (thirdBoundary * boundaryCount + fourthBoundary) * boundaryCount + firstBoundary
        ];
      if (fourthIndex < 0) continue;
      const third = sides[thirdIndex];
      const fourth = sides[fourthIndex];
      if (!isClockwiseTurn(first, second) || !isClockwiseTurn(second, third)) continue;
      if (!isClockwiseTurn(third, fourth) || !isClockwiseTurn(fourth, first)) continue;
      const quadrilateral: Quadrilateral = [first, second, third, fourth];
      if (countBorderSides(quadrilateral) > MAX_BORDER_SIDE_COUNT) continue;
      quadrilaterals.push(quadrilateral);
      if (quadrilaterals.length === MAX_QUADRILATERAL_COUNT) return quadrilaterals;
    }
  }
  return quadrilaterals;
}
