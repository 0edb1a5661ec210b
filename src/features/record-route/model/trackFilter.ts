import takeRightWhile from 'lodash-es/takeRightWhile';
import type { RouteKind, RoutePoint } from '../../../entities/workout';
import {
  hasMovingSpeed,
  isBeyondDrift,
  isBeyondJitter,
  isFullStep,
  isReachable,
  isStaleFix,
  isUsableFix,
  limitAccuracy,
  measureMeters,
  type TimedFix,
} from './fixRules';
import { JitterEstimator } from './jitterEstimator';

// Noise leaves the drift radius for a few seconds, and movement stays outside it.
const MIN_DEPARTURE_MS = 8000;
// Distance from any point this recent proves movement, which keeps the approach to a U-turn.
const RECENT_ANCHOR_MS = 60_000;
// After this many consistent fixes beyond a jump, the new position is the true one.
const RELOCATION_FIX_COUNT = 5;
// With no point for longer than this, the user has stopped and the last fix is only drift.
const MAX_FINAL_STEP_MS = 10_000;

interface Segment {
  /** The latest route point. Until `hasPoints`, it is the candidate for the first one. */
  anchor: TimedFix;
  hasPoints: boolean;
  /** The anchors before `anchor`, back to `RECENT_ANCHOR_MS` before `previousFix`. */
  recentAnchors: TimedFix[];
  /** The latest fix that was not an outlier. */
  previousFix: TimedFix;
  /** Consecutive fixes beyond the drift radius that have no moving speed. */
  departures: TimedFix[];
  /** Consecutive fixes that agree with each other, but not with `previousFix`. */
  outliers: TimedFix[];
}

function createSegment(anchor: TimedFix, hasPoints: boolean): Segment {
  return {
    anchor,
    hasPoints,
    recentAnchors: [],
    previousFix: anchor,
    departures: [],
    outliers: [],
  };
}

/** Turns raw fixes into route points. The cost of a fix does not grow with the route. */
export class TrackFilter {
  private readonly jitterEstimator = new JitterEstimator();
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
    if (!isUsableFix(fix) || fix.time === this.segment?.previousFix.time) return [];
    this.jitterEstimator.addFix(fix);
    return this.filterFix(limitAccuracy(fix, this.jitterEstimator.getJitterMeters()));
  }

  /** Returns the points that were still waiting for confirmation. */
  endSegment(): RoutePoint[] {
    const { segment } = this;
    if (!segment) return [];
    this.segment = null;
    if (!segment.hasPoints) return [];
    const points = this.acceptDepartures(segment, () => true);
    const finalStepMs = segment.previousFix.time - segment.anchor.time;
    const hasFinalStep = finalStepMs > 0 && finalStepMs <= MAX_FINAL_STEP_MS;
    return hasFinalStep ? [...points, ...this.acceptFix(segment, segment.previousFix)] : points;
  }

  private filterFix(fix: TimedFix): RoutePoint[] {
    const { segment } = this;
    if (!segment || (!segment.hasPoints && isStaleFix(segment.previousFix, fix))) {
      this.segment = createSegment(fix, false);
      return [];
    }
    if (this.isFollowingOutlier(segment, fix)) return this.addOutlier(segment, fix);
    segment.outliers = [];
    if (!isReachable(segment.previousFix, fix, this.kind)) return this.addOutlier(segment, fix);

    segment.previousFix = fix;
    segment.recentAnchors = segment.recentAnchors.filter(
      ({ time }) => fix.time - time <= RECENT_ANCHOR_MS,
    );
    if (!hasMovingSpeed(fix)) return this.addDeparture(segment, fix);
    segment.departures = [];
    return isFullStep(segment.anchor, fix) ? this.acceptFix(segment, fix) : [];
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
    return [...this.endSegment(), ...outliers.flatMap(outlier => this.filterFix(outlier))];
  }

  private addDeparture(segment: Segment, fix: TimedFix): RoutePoint[] {
    if (isBeyondDrift(segment.anchor, fix)) segment.departures.push(fix);
    else segment.departures = [];
    const jitterMeters = this.jitterEstimator.getJitterMeters();
    const hasMoved = (): boolean =>
      [...segment.recentAnchors, segment.anchor].some(anchor =>
        isBeyondJitter(anchor, fix, jitterMeters),
      );
    return this.acceptDepartures(
      segment,
      departure => fix.time - departure.time >= MIN_DEPARTURE_MS && hasMoved(),
    );
  }

  /** Accepts the oldest departure for as long as `isConfirmed` holds for it. */
  private acceptDepartures(
    segment: Segment,
    isConfirmed: (departure: TimedFix) => boolean,
  ): RoutePoint[] {
    const points: RoutePoint[] = [];
    while (segment.departures.length > 0 && isConfirmed(segment.departures[0])) {
      const [anchor, ...laterFixes] = segment.departures;
      points.push(...this.acceptFix(segment, anchor));
      segment.departures = takeRightWhile(laterFixes, fix => isBeyondDrift(anchor, fix));
    }
    return points;
  }

  private acceptFix(segment: Segment, fix: TimedFix): RoutePoint[] {
    const points: RoutePoint[] = [];
    if (!segment.hasPoints) {
      this.segmentIndex++;
      points.push(this.buildPoint(segment.anchor));
    }
    this.distanceMeters += measureMeters(segment.anchor, fix);
    segment.recentAnchors.push(segment.anchor);
    segment.anchor = fix;
    segment.hasPoints = true;
    return [...points, this.buildPoint(fix)];
  }

  private buildPoint({ latitude, longitude, time, elapsedMs }: TimedFix): RoutePoint {
    const { segmentIndex, distanceMeters } = this;
    return { segmentIndex, latitude, longitude, time, elapsedMs, distanceMeters };
  }
}
