import { getDistance } from 'geolib';
import clamp from 'lodash-es/clamp';
import type { RouteKind } from '../../../entities/workout';
import type { Coordinates, LocationFix } from '../../../shared/services';

// Satellite fixes stay below it, even between tall buildings. Wi-Fi and cell fixes mostly do not.
export const MAX_ACCURACY_METERS = 40;
// Just above a sprinter's top speed, and above an Alpine descent.
const MAX_SPEEDS_METERS_PER_SECOND: Record<RouteKind, number> = { run: 12.5, cycling: 35 };
// A slow walk. A receiver at rest reports less.
const MIN_MOVING_SPEED_METERS_PER_SECOND = 0.8;
// Shorter steps would add the position noise to the distance.
const MIN_STEP_METERS = 5;
// The position of a receiver at rest drifts by the first within seconds, and the second in minutes.
const MIN_DRIFT_RADIUS_METERS = 15;
const MAX_DRIFT_RADIUS_METERS = 45;
// With independent errors, 98% of fixes are within this many jitters of the true position.
const ACCURACY_PER_JITTER = 2;
// Errors that persist add up, and can carry a resting position this many jitters away.
const DRIFT_PER_JITTER = 40;
const MAX_DELIVERY_DELAY_MS = 5000;
const MAX_FIRST_FIX_GAP_MS = 60_000;
// By default geolib rounds each step to a whole metre.
const DISTANCE_PRECISION_METERS = 0.001;

export interface TimedFix extends LocationFix {
  /** The workout's timer when the fix arrived. */
  elapsedMs: number;
}

export function measureMeters(start: Coordinates, end: Coordinates): number {
  return getDistance(start, end, DISTANCE_PRECISION_METERS);
}

export function isUsableFix({ latitude, longitude, accuracyMeters }: LocationFix): boolean {
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  const isPlaceholder = latitude === 0 && longitude === 0;
  return isInRange && !isPlaceholder && accuracyMeters <= MAX_ACCURACY_METERS;
}

/**
 * True if `firstFix` came from the receiver's cache. It is judged against `nextFix`, because the
 * phone's clock can differ from the receiver's by any amount.
 */
export function isStaleFix(firstFix: TimedFix, nextFix: TimedFix): boolean {
  const gapMs = nextFix.time - firstFix.time;
  const arrivalGapMs = nextFix.elapsedMs - firstFix.elapsedMs;
  return gapMs > MAX_FIRST_FIX_GAP_MS || gapMs - arrivalGapMs > MAX_DELIVERY_DELAY_MS;
}

export function isReachable(start: LocationFix, end: LocationFix, kind: RouteKind): boolean {
  const seconds = (end.time - start.time) / 1000;
  const maxMeters = MAX_SPEEDS_METERS_PER_SECOND[kind] * seconds + end.accuracyMeters;
  return seconds > 0 && measureMeters(start, end) <= maxMeters;
}

/** The receiver measures speed by Doppler shift, which position drift does not affect. */
export function hasMovingSpeed({ speedMetersPerSecond }: LocationFix): boolean {
  return (speedMetersPerSecond ?? 0) >= MIN_MOVING_SPEED_METERS_PER_SECOND;
}

export function isFullStep(anchor: Coordinates, fix: LocationFix): boolean {
  return measureMeters(anchor, fix) >= Math.max(MIN_STEP_METERS, fix.accuracyMeters);
}

/** The radius grows with the time since `anchor`, but more slowly than a moving user's distance. */
export function isBeyondDrift(anchor: TimedFix, fix: TimedFix): boolean {
  const radiusMeters = clamp(
    (MIN_MOVING_SPEED_METERS_PER_SECOND * (fix.elapsedMs - anchor.elapsedMs)) / 1000,
    MIN_DRIFT_RADIUS_METERS,
    MAX_DRIFT_RADIUS_METERS,
  );
  return measureMeters(anchor, fix) >= Math.max(radiusMeters, 2 * fix.accuracyMeters);
}

/** Returns `fix` with the accuracy that `jitterMeters` implies, if it reports a better one. */
export function limitAccuracy(fix: TimedFix, jitterMeters: number): TimedFix {
  const measuredMeters = Math.min(ACCURACY_PER_JITTER * jitterMeters, MAX_ACCURACY_METERS);
  return { ...fix, accuracyMeters: Math.max(fix.accuracyMeters, measuredMeters) };
}

/** True if `fix` is further from `anchor` than accumulated jitter, or two worst-case errors. */
export function isBeyondJitter(anchor: TimedFix, fix: TimedFix, jitterMeters: number): boolean {
  const radiusMeters = Math.min(DRIFT_PER_JITTER * jitterMeters, 2 * MAX_ACCURACY_METERS);
  return measureMeters(anchor, fix) >= radiusMeters;
}
