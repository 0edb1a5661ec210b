import { METERS_PER_UNIT } from '../../../shared/lib';
import type { Route } from './route';
import type { DistanceUnit } from './units';

// Over a shorter distance, position error dominates the pace.
const MIN_PARTIAL_SPLIT_METERS = 50;

export interface Split {
  distanceMeters: number;
  durationMs: number;
}

function getSplit({ marks }: Route, unit: DistanceUnit, index: number): Split {
  const startMs = index > 0 ? marks[unit][index - 1].elapsedMs : 0;
  return {
    distanceMeters: METERS_PER_UNIT[unit],
    durationMs: marks[unit][index].elapsedMs - startMs,
  };
}

/** Returns the latest whole kilometre or mile, or null before the first. */
export function getLastSplit(route: Route, unit: DistanceUnit): Split | null {
  const splitCount = route.marks[unit].length;
  return splitCount > 0 ? getSplit(route, unit, splitCount - 1) : null;
}

/** Lists each whole kilometre or mile, then the remainder. */
export function listSplits(route: Route, unit: DistanceUnit): Split[] {
  if (!route.lastPoint) return [];
  const marks = route.marks[unit];
  const splits = marks.map((_, index) => getSplit(route, unit, index));
  const remainder = {
    distanceMeters: route.lastPoint.distanceMeters - marks.length * METERS_PER_UNIT[unit],
    durationMs: route.lastPoint.elapsedMs - (marks.at(-1)?.elapsedMs ?? 0),
  };
  return remainder.distanceMeters >= MIN_PARTIAL_SPLIT_METERS ? [...splits, remainder] : splits;
}
