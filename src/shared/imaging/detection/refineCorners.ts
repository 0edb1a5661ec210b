'worklet';

import type { Corners, Point, RgbaImage, Size } from '../types';
import {
  computeDistance,
  computePoint,
  convertToFractions,
  convertToPixels,
  createLine,
  intersectLines,
  mapCorners,
  type Line,
} from '../geometry';
import { computeMedian } from './statistics';
import { trackEdge, type EdgePoint } from './trackEdge';

/** The tangents of a side at its two corners. They differ if the paper is curled. */
interface SideTangents {
  start: Line;
  end: Line;
}

/** The part of a side that locates each corner: short enough to follow a curl, longer than a thumb. */
const TANGENT_FRACTION = 0.5;
/** A side within this fraction of the long side from an image border is that border. */
const BORDER_TOLERANCE = 0.003;

/** A Theil-Sen fit, which ignores the points on a finger or a rounded corner. */
function fitTangent(side: Line, points: EdgePoint[]): Line {
  // Offsets are whole pixels, so the slope between close points is mostly rounding error.
  const minIndexGap = Math.ceil(points.length / 3);
  const slopes = points.flatMap((first, index) =>
    points
      .slice(index + minIndexGap)
      .map(second => (second.offset - first.offset) / (second.position - first.position)),
  );
  const slope = computeMedian(slopes);
  const intercept = computeMedian(points.map(({ position, offset }) => offset - slope * position));
  return createLine(computePoint(side, 0, intercept), computePoint(side, 1, intercept + slope));
}

function isImageBorder(start: Point, end: Point, { width, height }: Size): boolean {
  const borderDistance = Math.min(
    Math.max(start.x, end.x),
    Math.max(start.y, end.y),
    width - 1 - Math.min(start.x, end.x),
    height - 1 - Math.min(start.y, end.y),
  );
  return borderDistance < BORDER_TOLERANCE * Math.max(width, height);
}

function refineSide(image: RgbaImage, start: Point, end: Point): SideTangents {
  const side = createLine(start, end);
  if (isImageBorder(start, end, image)) return { start: side, end: side };
  const points = trackEdge(image, side, computeDistance(start, end));
  const pointCount = Math.round(points.length * TANGENT_FRACTION);
  return {
    start: fitTangent(side, points.slice(0, pointCount)),
    end: fitTangent(side, points.slice(-pointCount)),
  };
}

/** Moves clockwise fractional `corners`, found at a low resolution, onto the page's edges in `image`. */
export function refineCorners(image: RgbaImage, corners: Corners): Corners {
  const points = convertToPixels(corners, image);
  const tangents = points.map((point, index) => refineSide(image, point, points[(index + 1) % 4]));
  const refinedPoints = mapCorners(points, (_, index) =>
    intersectLines(tangents[(index + 3) % 4].end, tangents[index].start),
  );
  return convertToFractions(refinedPoints, image);
}
