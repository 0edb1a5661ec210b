'worklet';
// Crop gestures call these functions on the UI thread. Each is defined before its first use.
import { clampValue, mapCorners } from '../../../shared/imaging/geometry';
import type { Corners, Point, Rotation, Size } from '../../../shared/imaging/types';

// As a fraction of the photo. It keeps handles apart, and the page from collapsing into a line.
const MIN_CORNER_CLEARANCE = 0.03;
const LIMIT_SEARCH_STEP_COUNT = 12;

export function scaleCorners(corners: Corners, { width, height }: Size): Corners {
  return mapCorners(corners, ({ x, y }) => ({ x: x * width, y: y * height }));
}

export function getCentroid(points: Point[]): Point {
  return {
    x: points.reduce((sum, point) => sum + point.x, 0) / points.length,
    y: points.reduce((sum, point) => sum + point.y, 0) / points.length,
  };
}

/** The least distance by which a corner stands outside the line between its two neighbours. */
function measureClearance(corners: Corners): number {
  const distances = corners.map((corner, index) => {
    const previous = corners[(index + 3) % 4];
    const next = corners[(index + 1) % 4];
    const crossProduct =
      (corner.x - previous.x) * (next.y - previous.y) -
      (corner.y - previous.y) * (next.x - previous.x);
    return crossProduct / Math.hypot(next.x - previous.x, next.y - previous.y);
  });
  return Math.min(...distances);
}

/**
 * Moves the corners at `cornerIndexes` by `delta`, or as far as they can go while the outline
 * stays convex and inside the photo.
 */
export function moveCorners(corners: Corners, cornerIndexes: number[], delta: Point): Corners {
  const applyMove = (fraction: number): Corners =>
    mapCorners(corners, (corner, index) =>
      cornerIndexes.includes(index)
        ? {
            x: clampValue(corner.x + delta.x * fraction, 0, 1),
            y: clampValue(corner.y + delta.y * fraction, 0, 1),
          }
        : corner,
    );
  const requiredClearance = Math.min(MIN_CORNER_CLEARANCE, measureClearance(corners));
  if (measureClearance(applyMove(1)) >= requiredClearance) return applyMove(1);

  let allowedFraction = 0;
  for (let stepIndex = 1; stepIndex <= LIMIT_SEARCH_STEP_COUNT; stepIndex++) {
    const fraction = allowedFraction + 0.5 ** stepIndex;
    if (measureClearance(applyMove(fraction)) >= requiredClearance) allowedFraction = fraction;
  }
  return applyMove(allowedFraction);
}

/** Returns the part of `delta` that is perpendicular to the side from `start` to `end`. */
export function projectOntoNormal(delta: Point, start: Point, end: Point): Point {
  const normal = { x: start.y - end.y, y: end.x - start.x };
  const scale = (delta.x * normal.x + delta.y * normal.y) / (normal.x ** 2 + normal.y ** 2);
  return { x: normal.x * scale, y: normal.y * scale };
}

/** Returns `corners` as they lie in the photo after `quarterTurnCount` clockwise turns. */
function turnCorners(corners: Corners, quarterTurnCount: number): Corners {
  let turnedCorners = corners;
  for (let turnIndex = 0; turnIndex < quarterTurnCount; turnIndex++) {
    const [topLeft, topRight, bottomRight, bottomLeft] = turnedCorners;
    turnedCorners = mapCorners([bottomLeft, topLeft, topRight, bottomRight], ({ x, y }) => ({
      x: 1 - y,
      y: x,
    }));
  }
  return turnedCorners;
}

export function applyRotation(corners: Corners, rotation: Rotation): Corners {
  return turnCorners(corners, rotation / 90);
}

export function undoRotation(corners: Corners, rotation: Rotation): Corners {
  return turnCorners(corners, (4 - rotation / 90) % 4);
}

export function rotateSize({ width, height }: Size, rotation: Rotation): Size {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest size with the proportions of `content` that fits in `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

export function buildPolygonPath(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;
}
