import sumBy from 'lodash-es/sumBy';
import simplify from 'simplify-js';
import { METERS_PER_UNIT } from '../../../shared/lib';
import type { Coordinates } from '../../../shared/services';
import type { DistanceUnit } from './units';

const METERS_PER_DEGREE = 111_319.5;
// The outline is cut back to the lower count whenever it passes the upper one. That bounds the
// cost of extending and drawing it, and still leaves a vertex every few pixels.
const MAX_VERTEX_COUNT = 400;
const REDUCED_VERTEX_COUNT = 360;
const MIN_TOLERANCE_GROWTH_FACTOR = 1.2;

export interface RoutePoint extends Coordinates {
  /** Rises after each pause. The step between two segments is neither drawn nor counted. */
  segmentIndex: number;
  time: number;
  /** The workout's timer and distance at this point. */
  elapsedMs: number;
  distanceMeters: number;
}

export interface PlanePoint {
  x: number;
  y: number;
}

interface DistanceMark extends PlanePoint {
  elapsedMs: number;
}

/** What screens need of a route. Positions are metres east (x) and north (y) of `firstPoint`. */
export interface Route {
  firstPoint: RoutePoint | null;
  lastPoint: RoutePoint | null;
  /** One simplified line for each segment. */
  outline: PlanePoint[][];
  toleranceMeters: number;
  /** Element `i` is where the distance reached `i + 1` units. */
  marks: Record<DistanceUnit, DistanceMark[]>;
}

export const EMPTY_ROUTE: Route = {
  firstPoint: null,
  lastPoint: null,
  outline: [],
  toleranceMeters: 0.1,
  marks: { km: [], mi: [] },
};

/** A sinusoidal projection centred on `origin`, which keeps proportions true around it. */
function projectPoint(origin: Coordinates, { latitude, longitude }: Coordinates): PlanePoint {
  const eastDegrees = ((longitude - origin.longitude + 540) % 360) - 180;
  return {
    x: eastDegrees * METERS_PER_DEGREE * Math.cos((latitude * Math.PI) / 180),
    y: (latitude - origin.latitude) * METERS_PER_DEGREE,
  };
}

/** `path` starts with a point whose marks are already in `marks`. */
function extendMarks(
  marks: DistanceMark[],
  unit: DistanceUnit,
  origin: Coordinates,
  path: RoutePoint[],
): DistanceMark[] {
  const newMarks: DistanceMark[] = [];
  let markMeters = (marks.length + 1) * METERS_PER_UNIT[unit];
  for (let index = 1; index < path.length; index++) {
    const [start, end] = [path[index - 1], path[index]];
    for (; markMeters <= end.distanceMeters; markMeters += METERS_PER_UNIT[unit]) {
      const ratio =
        (markMeters - start.distanceMeters) / (end.distanceMeters - start.distanceMeters);
      const interpolate = (from: number, to: number): number => from + ratio * (to - from);
      const [from, to] = [projectPoint(origin, start), projectPoint(origin, end)];
      newMarks.push({
        x: interpolate(from.x, to.x),
        y: interpolate(from.y, to.y),
        elapsedMs: interpolate(start.elapsedMs, end.elapsedMs),
      });
    }
  }
  return newMarks.length > 0 ? [...marks, ...newMarks] : marks;
}

/** Leaves out the two ends of each line, which simplification cannot remove. */
function countVertices(outline: PlanePoint[][]): number {
  return sumBy(outline, line => Math.max(0, line.length - 2));
}

function reduceOutline(route: Route): Route {
  const outline = route.outline.map(line => simplify(line, route.toleranceMeters, true));
  const excessRatio = countVertices(outline) / REDUCED_VERTEX_COUNT;
  if (excessRatio <= 1) return { ...route, outline };
  // On a smooth curve, the vertex count falls with the square root of the tolerance.
  const growthFactor = Math.max(MIN_TOLERANCE_GROWTH_FACTOR, Math.sqrt(excessRatio));
  return reduceOutline({
    ...route,
    outline,
    toleranceMeters: route.toleranceMeters * growthFactor,
  });
}

/** Returns `route` with `points` appended. The cost does not depend on the length of `route`. */
export function extendRoute(route: Route, points: RoutePoint[]): Route {
  if (points.length === 0) return route;
  const firstPoint = route.firstPoint ?? points[0];
  const path = route.lastPoint ? [route.lastPoint, ...points] : points;
  const marks = {
    km: extendMarks(route.marks.km, 'km', firstPoint, path),
    mi: extendMarks(route.marks.mi, 'mi', firstPoint, path),
  };

  const outline = route.outline.map(line => line.slice());
  let { lastPoint } = route;
  for (const point of points) {
    if (point.segmentIndex !== lastPoint?.segmentIndex) outline.push([]);
    outline[outline.length - 1].push(projectPoint(firstPoint, point));
    lastPoint = point;
  }

  const extendedRoute = { ...route, firstPoint, lastPoint, outline, marks };
  return countVertices(outline) > MAX_VERTEX_COUNT ? reduceOutline(extendedRoute) : extendedRoute;
}
