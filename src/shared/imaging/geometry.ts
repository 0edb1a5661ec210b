'worklet';

import type { Corners, Point, Size } from './types';

export interface Line {
  origin: Point;
  /** Unit vector. With y pointing down, the line's right-hand normal is (-y, x). */
  direction: Point;
}

export const WHOLE_PHOTO_CORNERS: Corners = [
  { x: 0, y: 0 },
  { x: 1, y: 0 },
  { x: 1, y: 1 },
  { x: 0, y: 1 },
];

export function clampValue(value: number, minimum: number, maximum: number): number {
  if (value < minimum) return minimum;
  return value > maximum ? maximum : value;
}

export function computeDistance(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function computeDotProduct(first: Point, second: Point): number {
  return first.x * second.x + first.y * second.y;
}

/** Positive if `second` points clockwise of `first`. */
export function computeCrossProduct(first: Point, second: Point): number {
  return first.x * second.y - first.y * second.x;
}

export function createLine(start: Point, end: Point): Line {
  const length = computeDistance(start, end);
  return {
    origin: start,
    direction: { x: (end.x - start.x) / length, y: (end.y - start.y) / length },
  };
}

/** Returns the signed distance from the origin of `line` to the projection of `point`. */
export function computePosition({ origin, direction }: Line, point: Point): number {
  return (point.x - origin.x) * direction.x + (point.y - origin.y) * direction.y;
}

/** Returns the distance of `point` from the line, positive on its right. */
export function computeOffset({ origin, direction }: Line, point: Point): number {
  return (point.y - origin.y) * direction.x - (point.x - origin.x) * direction.y;
}

/** The inverse of `computePosition` and `computeOffset`. */
export function computePoint({ origin, direction }: Line, position: number, offset: number): Point {
  return {
    x: origin.x + direction.x * position - direction.y * offset,
    y: origin.y + direction.y * position + direction.x * offset,
  };
}

/** `first` and `second` must not be parallel. */
export function intersectLines(first: Line, second: Line): Point {
  const sine = computeCrossProduct(first.direction, second.direction);
  return computePoint(first, computeOffset(second, first.origin) / sine, 0);
}

export function mapCorners(
  corners: Corners,
  transform: (corner: Point, cornerIndex: number) => Point,
): Corners {
  return [
    transform(corners[0], 0),
    transform(corners[1], 1),
    transform(corners[2], 2),
    transform(corners[3], 3),
  ];
}

function interpolatePoints(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Maps the point (`x`, `y`) of the unit square bilinearly into `corners`. */
export function interpolateCorners(corners: Corners, x: number, y: number): Point {
  const top = interpolatePoints(corners[0], corners[1], x);
  const bottom = interpolatePoints(corners[3], corners[2], x);
  return interpolatePoints(top, bottom, y);
}

export function getRectangleCorners({ width, height }: Size): Corners {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

/** Converts pixel coordinates, where an integer is a pixel's centre, to fractions of `size`. */
export function convertToFractions(corners: Corners, size: Size): Corners {
  return mapCorners(corners, ({ x, y }) => ({
    x: (x + 0.5) / size.width,
    y: (y + 0.5) / size.height,
  }));
}

export function convertToPixels(corners: Corners, size: Size): Corners {
  return mapCorners(corners, ({ x, y }) => ({ x: x * size.width - 0.5, y: y * size.height - 0.5 }));
}

function isConvexClockwise(corners: Corners): boolean {
  return corners.every((corner, index) => {
    const side = createLine(corner, corners[(index + 1) % 4]);
    return computeOffset(side, corners[(index + 2) % 4]) > 0;
  });
}

/**
 * Clamps clockwise fractional `corners` to 0..1 and starts them at the top left. Returns null if
 * the result is not convex.
 */
export function normalizeCorners(corners: Corners, size: Size): Corners | null {
  const clamped = mapCorners(corners, ({ x, y }) => ({
    x: clampValue(x, 0, 1),
    y: clampValue(y, 0, 1),
  }));
  if (!isConvexClockwise(clamped)) return null;
  // The top side is the one that points most nearly to the right.
  const rightwardComponents = convertToPixels(clamped, size).map(
    (corner, index, points) => createLine(corner, points[(index + 1) % 4]).direction.x,
  );
  const topLeftIndex = rightwardComponents.indexOf(Math.max(...rightwardComponents));
  return mapCorners(clamped, (_, index) => clamped[(topLeftIndex + index) % 4]);
}
