import {
  deleteWorkout,
  EMPTY_ROUTE,
  extendRoute,
  findActiveWorkout,
  getElapsedMs,
  insertRoutePoints,
  readRoute,
  saveRouteSnapshot,
  saveWorkout,
  stopTimer,
  type Route,
  type RouteKind,
  type RoutePoint,
  type Workout,
} from '../../../entities/workout';
import type { Database } from '../../../shared/database';
import type { LocationFix } from '../../../shared/services';
import { TrackFilter } from './trackFilter';

// How often `lastActivityAt` is saved while fixes add no point.
const HEARTBEAT_INTERVAL_MS = 30_000;
// After a longer time without the process, the user is unlikely to be on the same outing.
const MAX_INTERRUPTION_MS = 30 * 60_000;
// Bounds the points that a launch reads after the process was killed.
const SNAPSHOT_INTERVAL_METERS = 1000;

function getSnapshotIndex({ distanceMeters }: Workout): number {
  return Math.floor(distanceMeters / SNAPSHOT_INTERVAL_METERS);
}

/** One active run or ride, and its rows in the database. */
export class RecordingSession {
  private readonly filter: TrackFilter;
  /** Kept after a failed write, and written with the next one. */
  private unsavedPoints: RoutePoint[] = [];

  constructor(
    private readonly database: Database,
    public workout: Workout<RouteKind>,
    public route: Route = EMPTY_ROUTE,
  ) {
    const { lastPoint } = route;
    this.filter = new TrackFilter(workout.kind, lastPoint);
    // `durationMs` is the timer at the latest pause, so a later point is in the running segment.
    if (lastPoint && workout.resumedAt !== null && lastPoint.elapsedMs > workout.durationMs) {
      this.filter.continueSegment(lastPoint);
    }
  }

  async addFix(fix: LocationFix, now: number): Promise<void> {
    const { workout } = this;
    if (workout.resumedAt === null) return;
    this.addPoints(this.filter.addFix({ ...fix, elapsedMs: getElapsedMs(workout, now) }));
    const isHeartbeatDue = now - (workout.lastActivityAt ?? 0) >= HEARTBEAT_INTERVAL_MS;
    if (this.unsavedPoints.length > 0 || isHeartbeatDue) {
      await this.saveChanges({ lastActivityAt: now });
    }
  }

  /** Pauses with the `status` 'active'. */
  stopTimer(now: number, status: Workout['status']): Promise<void> {
    this.addPoints(this.filter.endSegment());
    return this.saveChanges({ ...stopTimer(this.workout, now), status });
  }

  startTimer(now: number): Promise<void> {
    return this.saveChanges({ resumedAt: this.workout.resumedAt ?? now });
  }

  deleteRows(): Promise<void> {
    return deleteWorkout(this.database, this.workout.id);
  }

  private addPoints(points: RoutePoint[]): void {
    this.route = extendRoute(this.route, points);
    this.unsavedPoints.push(...points);
  }

  private async saveChanges(changes: Partial<Workout<RouteKind>>): Promise<void> {
    const distanceMeters = this.route.lastPoint?.distanceMeters ?? 0;
    const workout = { ...this.workout, ...changes, distanceMeters };
    const isSnapshotDue =
      workout.resumedAt === null || getSnapshotIndex(workout) > getSnapshotIndex(this.workout);
    await this.database.runTransaction(async transaction => {
      await saveWorkout(transaction, workout);
      await insertRoutePoints(transaction, workout.id, this.unsavedPoints);
      if (isSnapshotDue) await saveRouteSnapshot(transaction, workout.id, this.route);
    });
    this.unsavedPoints = [];
    this.workout = workout;
  }
}

/** Returns the stored recording. After a long interruption it is paused at its last fix. */
export async function loadRecordingSession(
  database: Database,
  now: number,
): Promise<RecordingSession | null> {
  const workout: Workout<RouteKind> | null =
    (await findActiveWorkout(database, 'run')) ?? (await findActiveWorkout(database, 'cycling'));
  if (!workout) return null;

  const route = await readRoute(database, workout.id);
  const { lastActivityAt } = workout;
  const isAbandoned = lastActivityAt !== null && now - lastActivityAt > MAX_INTERRUPTION_MS;
  return new RecordingSession(
    database,
    isAbandoned ? stopTimer(workout, lastActivityAt) : workout,
    route,
  );
}
