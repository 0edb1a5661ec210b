import pLimit from 'p-limit';
import { createStore } from 'zustand';
import { createWorkout, type Route, type RouteKind, type Workout } from '../../../entities/workout';
import type { Database } from '../../../shared/database';
import type { LocationFix, Services } from '../../../shared/services';
import { getStorage } from '../../../shared/storage';
import { GpsTracker, INITIAL_GPS_STATE, type GpsState, type TrackerServices } from './gpsTracker';
import { loadRecordingSession, RecordingSession } from './recordingSession';

type RecorderServices = TrackerServices & Pick<Services, 'appLifecycle' | 'fileSystem' | 'sqlite'>;

export interface Recording {
  workout: Workout<RouteKind>;
  route: Route;
}

export interface RecorderState {
  recording: Recording | null;
  gps: GpsState;
  /** True while points are held in memory, because the last write failed. */
  hasWriteFailure: boolean;
}

/** Records one run or ride at a time, whichever screen is open. Its operations run in order. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => ({
    recording: null,
    gps: INITIAL_GPS_STATE,
    hasWriteFailure: false,
  }));

  private readonly enqueue = pLimit(1);
  private readonly tracker: GpsTracker;
  private database: Database | null = null;
  private session: RecordingSession | null = null;

  constructor(private readonly services: RecorderServices) {
    this.tracker = new GpsTracker(
      services,
      gps => this.store.setState({ gps }),
      fix => this.handleFix(fix),
    );
    // The user may be returning from the system settings.
    services.appLifecycle.subscribe(state => {
      const { status, isForegroundOnly } = this.store.getState().gps;
      const needsRetry = status !== 'good' || isForegroundOnly;
      if (state === 'active' && this.session && needsRetry) this.restartTracking();
    });
  }

  /** Continues the recording that the active storage holds, and drops that of a replaced storage. */
  async loadRecording(): Promise<void> {
    await this.enqueue(() => this.attachDatabase());
  }

  /** Does nothing during a recording. Without the location permission it records time only. */
  startRecording(kind: RouteKind): Promise<void> {
    return this.enqueue(async () => {
      const database = await this.attachDatabase();
      if (this.session) return;
      await this.services.permissions.requestPermission('location');
      const now = this.services.clock.getTime();
      const session = new RecordingSession(database, createWorkout(kind, now));
      await session.startTimer(now);
      await this.setSession(session);
    });
  }

  pauseRecording(): Promise<void> {
    return this.updateSession(async (session, now) => {
      await session.stopTimer(now, 'active');
      await this.setSession(session);
    });
  }

  resumeRecording(): Promise<void> {
    return this.updateSession(async (session, now) => {
      await session.startTimer(now);
      await this.setSession(session);
    });
  }

  finishRecording(): Promise<void> {
    return this.updateSession(async (session, now) => {
      await session.stopTimer(now, 'finished');
      await this.setSession(null);
    });
  }

  discardRecording(): Promise<void> {
    return this.updateSession(async session => {
      await session.deleteRows();
      await this.setSession(null);
    });
  }

  restartTracking(): Promise<void> {
    return this.enqueue(() => this.updateTracking());
  }

  /** Resolves once every fix that has arrived is processed. */
  waitUntilIdle(): Promise<void> {
    return this.enqueue(() => undefined);
  }

  private async attachDatabase(): Promise<Database> {
    const { database } = (await getStorage(this.services)).mainStore;
    if (database !== this.database) {
      await this.setSession(null);
      await this.setSession(await loadRecordingSession(database, this.services.clock.getTime()));
      this.database = database;
    }
    return database;
  }

  private handleFix(fix: LocationFix): void {
    this.updateSession(async (session, now) => {
      const [result] = await Promise.allSettled([session.addFix(fix, now)]);
      this.publishState(result.status === 'rejected');
    });
  }

  /** `now` is the time of the call, however long the queue is. */
  private updateSession(
    operation: (session: RecordingSession, now: number) => Promise<void>,
  ): Promise<void> {
    const now = this.services.clock.getTime();
    return this.enqueue(() => (this.session ? operation(this.session, now) : undefined));
  }

  private setSession(session: RecordingSession | null): Promise<void> {
    this.session = session;
    this.publishState(false);
    return this.updateTracking();
  }

  private updateTracking(): Promise<void> {
    const workout = this.session?.workout;
    if (workout && workout.resumedAt !== null) return this.tracker.startTracking(workout.kind);
    if (!workout) this.store.setState({ gps: INITIAL_GPS_STATE });
    return this.tracker.stopTracking();
  }

  private publishState(hasWriteFailure: boolean): void {
    const { session } = this;
    const recording = session && { workout: session.workout, route: session.route };
    this.store.setState({ recording, hasWriteFailure });
  }
}

const recorderByServices = new WeakMap<RecorderServices, Recorder>();

/** Returns the process's one recorder. It outlives the React tree, which Android can unmount. */
export function getRecorder(services: RecorderServices): Recorder {
  const recorder = recorderByServices.get(services) ?? new Recorder(services);
  recorderByServices.set(services, recorder);
  return recorder;
}
