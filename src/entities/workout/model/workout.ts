import { formatLocalDate, generateId } from '../../../shared/lib';

export const WORKOUT_FILTERS = ['all', 'strength', 'run', 'cycling'] as const;

export type WorkoutFilter = (typeof WORKOUT_FILTERS)[number];
export type WorkoutKind = Exclude<WorkoutFilter, 'all'>;
export type RouteKind = Exclude<WorkoutKind, 'strength'>;

export const ICON_BY_KIND = {
  strength: 'shopping-shipping-weight-kg',
  run: 'map-navigation-pin-location-trip',
  cycling: 'transportation-bicycle',
} as const;

export interface Workout<Kind extends WorkoutKind = WorkoutKind> {
  id: string;
  kind: Kind;
  status: 'active' | 'finished';
  /** Empty unless the user has named it. */
  name: string;
  note: string;
  /** The local day on which it started, as `YYYY-MM-DD`. */
  date: string;
  startedAt: number;
  /** Excludes pauses, and the time since `resumedAt`. */
  durationMs: number;
  distanceMeters: number;
  /** Null while the timer is stopped. */
  resumedAt: number | null;
  /** The time of the latest completed set, or of a recent location fix since `resumedAt`. */
  lastActivityAt: number | null;
  restEndsAt: number | null;
}

/** Returns an active workout whose timer runs from `now`. */
export function createWorkout<Kind extends WorkoutKind>(kind: Kind, now: number): Workout<Kind> {
  return {
    id: generateId(),
    kind,
    status: 'active',
    name: '',
    note: '',
    date: formatLocalDate(now),
    startedAt: now,
    durationMs: 0,
    distanceMeters: 0,
    resumedAt: now,
    lastActivityAt: null,
    restEndsAt: null,
  };
}

export function getElapsedMs({ durationMs, resumedAt }: Workout, now: number): number {
  return durationMs + (resumedAt === null ? 0 : Math.max(0, now - resumedAt));
}

export function stopTimer<Kind extends WorkoutKind>(
  workout: Workout<Kind>,
  stopTime: number,
): Workout<Kind> {
  const durationMs = getElapsedMs(workout, stopTime);
  return { ...workout, durationMs, resumedAt: null, lastActivityAt: null, restEndsAt: null };
}
