import takeRightWhile from 'lodash-es/takeRightWhile';
import type { RouteKind, RoutePoint } from '../../../entities/workout';
import {
  hasMovingSpeed,
  isBeyondDrift,
  isFullStep,
  isReachable,
  isStaleFix,
  isUsableFix,
  measureMeters,
  type TimedFix,
} from './fixRules';

// Noise leaves the drift radius for a few seconds, and movement stays outside it.
const MIN_DEPARTURE_MS = 8000;
// After this many consistent fixes beyond a jump, the new position is the true one.
const RELOCATION_FIX_COUNT = 5;
// With no point for longer than this, the user has stopped and the last fix is only drift.
const MAX_FINAL_STEP_MS = 10_000;

interface Segment {
  /** The latest route point. Until `hasPoints`, it is the candidate for the first one. */
  anchor: TimedFix;
  hasPoints: boolean;
  /** The latest fix that was not an outlier. */
  previousFix: TimedFix;
  /** Consecutive fixes beyond the drift radius that have no moving speed. */
  departures: TimedFix[];
  /** Consecutive fixes that agree with each other, but not with `previousFix`. */
  outliers: TimedFix[];
}

function createSegment(anchor: TimedFix, hasPoints: boolean): Segment {
  return { anchor, hasPoints, previousFix: anchor, departures: [], outliers: [] };
}

/** Turns raw fixes into route points, in constant time and memory for each fix. */
export class TrackFilter {
  private segment: Segment | null = null;
  private segmentIndex: number;
  private distanceMeters: number;

  constructor(
    private readonly kind: RouteKind,
    lastPoint: RoutePoint | null = null,
  ) {
    this.segmentIndex = lastPoint?.segmentIndex ?? -1;
    this.distanceMeters = lastPoint?.distanceMeters ?? 0;
  }

  /** Joins the next fixes to `lastPoint`, instead of starting a new segment. */
  continueSegment(lastPoint: RoutePoint): void {
    const anchor = { ...lastPoint, accuracyMeters: 0, speedMetersPerSecond: null };
    this.segment = createSegment(anchor, true);
  }

  /** Returns the points that `fix` adds or confirms. */
  addFix(fix: TimedFix): RoutePoint[] {
    const { segment } = this;
    if (!isUsableFix(fix) || fix.time === segment?.previousFix.time) return [];
    if (!segment || (!segment.hasPoints && isStaleFix(segment.previousFix, fix))) {
      this.segment = createSegment(fix, false);
      return [];
    }
    if (this.isFollowingOutlier(segment, fix)) return this.addOutlier(segment, fix);
    segment.outliers = [];
    if (!isReachable(segment.previousFix, fix, this.kind)) return this.addOutlier(segment, fix);

    segment.previousFix = fix;
    if (!hasMovingSpeed(fix)) return this.addDeparture(segment, fix);
    segment.departures = [];
    return isFullStep(segment.anchor, fix) ? this.acceptFix(segment, fix) : [];
  }

  /** Returns the points that were still waiting for confirmation. */
  endSegment(): RoutePoint[] {
    const { segment } = this;
    if (!segment) return [];
    this.segment = null;
    if (!segment.hasPoints) return [];
    const points = segment.departures.flatMap(fix =>
      isBeyondDrift(segment.anchor, fix) ? this.acceptFix(segment, fix) : [],
    );
    const finalStepMs = segment.previousFix.time - segment.anchor.time;
    const hasFinalStep = finalStepMs > 0 && finalStepMs <= MAX_FINAL_STEP_MS;
    return hasFinalStep ? [...points, ...this.acceptFix(segment, segment.previousFix)] : points;
  }

  private isFollowingOutlier({ outliers, previousFix }: Segment, fix: TimedFix): boolean {
    const outlier = outliers.at(-1);
    if (!outlier || !isReachable(outlier, fix, this.kind)) return false;
    if (!isReachable(previousFix, fix, this.kind)) return true;
    // With time, a lasting jump comes within reach. It must still not count as distance.
    const isJump = outlier.time > previousFix.time && isBeyondDrift(previousFix, fix);
    return isJump && measureMeters(outlier, fix) < measureMeters(previousFix, fix);
  }

  private addOutlier({ outliers }: Segment, fix: TimedFix): RoutePoint[] {
    outliers.push(fix);
    if (outliers.length < RELOCATION_FIX_COUNT) return [];
    return [...this.endSegment(), ...outliers.flatMap(outlier => this.addFix(outlier))];
  }

  private addDeparture(segment: Segment, fix: TimedFix): RoutePoint[] {
    segment.departures = takeRightWhile([...segment.departures, fix], departure =>
      isBeyondDrift(segment.anchor, departure),
    );
    const departureMs = fix.time - (segment.departures.at(0) ?? fix).time;
    if (departureMs < MIN_DEPARTURE_MS) return [];
    const [confirmedFix] = segment.departures.splice(0, 1);
    return this.acceptFix(segment, confirmedFix);
  }

  private acceptFix(segment: Segment, fix: TimedFix): RoutePoint[] {
    const points: RoutePoint[] = [];
    if (!segment.hasPoints) {
      this.segmentIndex++;
      points.push(this.buildPoint(segment.anchor));
    }
    this.distanceMeters += measureMeters(segment.anchor, fix);
    segment.anchor = fix;
    segment.hasPoints = true;
    return [...points, this.buildPoint(fix)];
  }

  private buildPoint({ latitude, longitude, time, elapsedMs }: TimedFix): RoutePoint {
    const { segmentIndex, distanceMeters } = this;
    return { segmentIndex, latitude, longitude, time, elapsedMs, distanceMeters };
  }
}
