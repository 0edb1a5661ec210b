import { moveDevice } from '../../../../dev/testing/moveDevice';
import { createTestDevice, type TestDevice } from '../../../../dev/testing/testDevice';
import { openTestStore } from '../../../../dev/testing/testStore';
import { listRoutePoints, listWorkouts, readRoute } from '../../../entities/workout';
import { ALL_ROWS, migrateDatabase } from '../../../shared/database';
import { DiskFullError } from '../../../shared/services';
import { activateStorage, getStorage, openGeneration } from '../../../shared/storage';
import { getRecorder, type Recorder } from './recorder';

const MINUTE_MS = 60_000;

let device: TestDevice;
let recorder: Recorder;

beforeEach(() => {
  device = createTestDevice();
  recorder = getRecorder(device);
});

function moveNorth(startMeters: number, endMeters: number) {
  moveDevice(device, startMeters, endMeters);
  return recorder.waitUntilIdle();
}

async function restartProcess(downtimeMs: number) {
  device.location.listeners.clear();
  device.clock.advanceTime(downtimeMs);
  recorder = getRecorder({ ...device });
  await recorder.loadRecording();
}

async function finishWorkout() {
  await recorder.finishRecording();
  const { database } = await openTestStore(device);
  const [workout] = await listWorkouts(database, 'all', ALL_ROWS);
  const points = await listRoutePoints(database, workout.id);
  return { ...workout, distanceMeters: Math.round(workout.distanceMeters), points };
}

describe('500 m into a run', () => {
  beforeEach(async () => {
    await recorder.startRecording('run');
    await moveNorth(0, 500);
  });

  async function moveWhilePaused() {
    await recorder.pauseRecording();
    await moveNorth(500, 1000);
    await recorder.resumeRecording();
    await moveNorth(1000, 1200);
  }

  it('counts nothing of a pause', async () => {
    await moveWhilePaused();
    expect(await finishWorkout()).toMatchObject({
      distanceMeters: 700,
      durationMs: 3.5 * MINUTE_MS,
    });
  });

  it('draws no line across a pause', async () => {
    await moveWhilePaused();
    const outline = recorder.store.getState().recording?.route.outline;
    expect(outline?.map(line => line.map(({ y }) => Math.round(y)))).toEqual([
      [0, 100, 200, 300, 400, 500],
      [1000, 1100, 1200],
    ]);
  });

  it('continues the same run after a kill', async () => {
    await restartProcess(MINUTE_MS);
    await moveNorth(700, 1000);
    expect(await finishWorkout()).toMatchObject({
      distanceMeters: 1000,
      durationMs: 5 * MINUTE_MS,
    });
  });

  it('does not bridge a pause when the kill directly follows the resume', async () => {
    await recorder.pauseRecording();
    await moveNorth(500, 1000);
    await recorder.resumeRecording();
    await restartProcess(0);
    await moveNorth(1000, 1200);
    expect((await finishWorkout()).distanceMeters).toBe(700);
  });

  it('is paused at the last fix after a day without the process', async () => {
    await restartProcess(24 * 60 * MINUTE_MS);
    expect(recorder.store.getState().recording?.workout).toMatchObject({
      resumedAt: null,
      durationMs: 2.5 * MINUTE_MS,
    });
  });

  it('tracks in the background with a notice that opens the run', () => {
    expect(device.location.trackingNotice?.targetJson).toBe('{"name":"Run"}');
  });

  it.each(['pauseRecording', 'finishRecording', 'discardRecording'] as const)(
    'releases the GPS on %s',
    async method => {
      await recorder[method]();
      expect(device.location).toMatchObject({ trackingNotice: null, listeners: new Set() });
    },
  );

  it('deletes the points of a discarded run', async () => {
    await recorder.discardRecording();
    const { database } = await openTestStore(device);
    expect(await database.query('SELECT id FROM route_points')).toEqual([]);
  });

  it('starts no second recording', async () => {
    await recorder.startRecording('cycling');
    expect(await finishWorkout()).toMatchObject({ kind: 'run', distanceMeters: 500 });
  });

  it('stores the points of a failed write once the disk has space', async () => {
    const { database } = (await getStorage(device)).mainStore;
    const transactionSpy = jest
      .spyOn(database, 'runTransaction')
      .mockRejectedValue(new DiskFullError());
    await moveNorth(500, 800);
    expect(recorder.store.getState().hasWriteFailure).toBe(true);
    transactionSpy.mockRestore();
    expect((await finishWorkout()).points).toHaveLength(9);
  });

  it('stops when a restore replaces the storage', async () => {
    const storage = await openGeneration(device, (await getStorage(device)).metadataDatabase, '2');
    await migrateDatabase(storage.mainStore.database);
    await activateStorage(device, storage);
    await recorder.loadRecording();
    expect(recorder.store.getState().recording).toBeNull();
    expect(device.location).toMatchObject({ trackingNotice: null, listeners: new Set() });
  });
});

describe('2.5 km into a run', () => {
  let recording;

  beforeEach(async () => {
    await recorder.startRecording('run');
    await moveNorth(0, 2500);
    ({ recording } = recorder.store.getState());
  });

  it('restores the same route after a kill', async () => {
    await restartProcess(MINUTE_MS);
    expect(recorder.store.getState().recording?.route).toEqual(recording.route);
  });

  it('needs only the points of the last kilometre after a kill', async () => {
    const { database } = await openTestStore(device);
    await database.execute('DELETE FROM route_points WHERE distance_meters < 2000');
    expect(await readRoute(database, recording.workout.id)).toEqual(recording.route);
  });

  it('needs no point to read the finished route', async () => {
    await recorder.finishRecording();
    const { database } = await openTestStore(device);
    await database.execute('DELETE FROM route_points');
    expect(await readRoute(database, recording.workout.id)).toEqual(recording.route);
  });
});

describe('without the location permission', () => {
  beforeEach(() => {
    device.permissions.statuses.location = 'blocked';
    return recorder.startRecording('cycling');
  });

  it('records time only', async () => {
    await moveNorth(0, 1000);
    expect(await finishWorkout()).toMatchObject({ durationMs: 5 * MINUTE_MS, points: [] });
  });

  it('starts no background service', () => {
    expect(device.location.trackingNotice).toBeNull();
  });

  it('records the route from the moment that it is granted', async () => {
    device.permissions.statuses.location = 'granted';
    device.appLifecycle.emitState('active');
    await recorder.waitUntilIdle();
    await moveNorth(0, 300);
    expect((await finishWorkout()).distanceMeters).toBe(300);
  });
});

it('records in the foreground when the system refuses the background service', async () => {
  jest.spyOn(device.location, 'startBackgroundTracking').mockRejectedValue(new Error('Refused'));
  await recorder.startRecording('run');
  await moveNorth(0, 300);
  expect(recorder.store.getState().gps).toMatchObject({ status: 'good', isForegroundOnly: true });
});
