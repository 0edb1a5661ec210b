import { openTestStore } from '../../../../dev/testing/testStore';
import {
  createWorkout,
  findWorkout,
  listDailyTotals,
  readTotals,
  saveWorkout,
  type Workout,
} from '../../../entities/workout';
import type { Database } from '../../../shared/database';
import { createCustomExercise, saveCustomExercise } from './exercises';
import { listPersonalBests } from './personalBests';
import { addExercise, appendSet, completeSet, finishSession, startSession } from './session';
import { deleteSets, insertSets, listSessionExercises, listSets, updateSet } from './setRepository';

const MINUTE_MS = 60_000;

let database: Database;

beforeEach(async () => {
  ({ database } = await openTestStore());
});

const getTime = (day: number) => new Date(2027, 0, day, 9).getTime();

/** Starts a session on `day` of January, and completes one set a minute. */
async function logSets(day: number, exerciseId: string, sets: [kg: number, reps: number][]) {
  const workoutId = await startSession(database, getTime(day));
  for (const [setIndex, [weightKg, repCount]] of sets.entries()) {
    const id = `${workoutId}-${setIndex}`;
    const position = { workoutId, exerciseId, exerciseIndex: 0, setIndex };
    await insertSets(database, [{ ...position, id, weightKg, repCount, isDone: false }]);
    await completeSet(database, id, getTime(day) + (setIndex + 1) * MINUTE_MS, 90);
  }
  return workoutId;
}

async function logSession(...parameters: Parameters<typeof logSets>) {
  const workoutId = await logSets(...parameters);
  await finishSession(database, getTime(parameters[0]) + 30 * MINUTE_MS);
  return workoutId;
}

function logRun(day: number, fields: Partial<Workout>) {
  return saveWorkout(database, {
    ...createWorkout('run', getTime(day)),
    status: 'finished',
    ...fields,
  });
}

describe('a session', () => {
  it('prefills an exercise from the latest session that had it', async () => {
    await logSession(1, 'squat', [[50, 10]]);
    await logSession(2, 'squat', [
      [60, 8],
      [62.5, 6],
    ]);
    await logSession(3, 'dip', [[0, 12]]);
    const workoutId = await startSession(database, getTime(4));
    await addExercise(database, workoutId, 'squat');
    expect(await listSets(database, workoutId)).toMatchObject([
      { weightKg: 60, repCount: 8, isDone: false },
      { weightKg: 62.5, repCount: 6, isDone: false },
    ]);
  });

  it('adds an exercise once on a double tap', async () => {
    const workoutId = await startSession(database, getTime(1));
    await addExercise(database, workoutId, 'squat');
    await addExercise(database, workoutId, 'squat');
    expect(await listSets(database, workoutId)).toHaveLength(1);
  });

  it('takes no previous sets from a later session', async () => {
    const workoutId = await logSession(1, 'squat', [[50, 10]]);
    await logSession(2, 'squat', [[60, 8]]);
    expect(await listSessionExercises(database, workoutId)).toMatchObject([{ previousSets: [] }]);
  });

  it('copies the last set into a new one', async () => {
    const workoutId = await logSets(1, 'squat', [
      [50, 10],
      [55, 8],
    ]);
    await appendSet(database, workoutId, 'squat');
    expect((await listSets(database, workoutId))[2]).toMatchObject({
      weightKg: 55,
      repCount: 8,
      isDone: false,
    });
  });

  it('leaves the original unchanged when its repetition is edited', async () => {
    const originalId = await logSession(1, 'squat', [[50, 10]]);
    const [copy] = await listSets(database, await startSession(database, getTime(2), originalId));
    await updateSet(database, copy.id, { weightKg: 70 });
    expect(await listSets(database, originalId)).toMatchObject([{ weightKg: 50, isDone: true }]);
  });

  it('is continued by a second start', async () => {
    const workoutId = await startSession(database, getTime(1));
    expect(await startSession(database, getTime(2))).toBe(workoutId);
  });

  it('restores a deleted set at its position', async () => {
    const workoutId = await logSets(1, 'squat', [
      [50, 10],
      [55, 8],
    ]);
    const sets = await listSets(database, workoutId);
    await deleteSets(database, [sets[0]]);
    await insertSets(database, [sets[0]]);
    expect(await listSets(database, workoutId)).toEqual(sets);
  });

  it('drops the sets that are not done when it finishes', async () => {
    const workoutId = await logSets(1, 'squat', [[50, 10]]);
    await addExercise(database, workoutId, 'dip');
    await finishSession(database, getTime(1));
    expect(await listSets(database, workoutId)).toHaveLength(1);
  });

  it('ends at its last set if it was left open overnight', async () => {
    const workoutId = await logSets(1, 'squat', [
      [50, 10],
      [55, 8],
    ]);
    await finishSession(database, getTime(2));
    expect((await findWorkout(database, workoutId))?.durationMs).toBe(2 * MINUTE_MS);
  });
});

it('revives a deleted exercise that is created again', async () => {
  const id = await createCustomExercise(database, "Farmer's carry");
  await saveCustomExercise(database, { id, name: "Farmer's carry", isArchived: true });
  expect(await createCustomExercise(database, "Farmer's carry")).toBe(id);
});

describe('results', () => {
  it('total the finished workouts of every kind', async () => {
    await logSession(1, 'squat', [
      [62.5, 8],
      [0, 20],
    ]);
    await logRun(1, { distanceMeters: 5000, durationMs: 25 * MINUTE_MS });
    await logSets(2, 'squat', [[100, 1]]);
    expect(await readTotals(database, 'all')).toEqual({
      workoutCount: 2,
      durationMs: 55 * MINUTE_MS,
      distanceMeters: 5000,
      volumeKg: 500,
    });
  });

  it('group the workouts of one kind by day within the year', async () => {
    await logSession(1, 'squat', [[50, 10]]);
    for (const day of [0, 1, 1, 365, 366]) await logRun(day, {});
    const range = { firstDate: '2027-01-01', lastDate: '2027-12-31' };
    expect(await listDailyTotals(database, 'run', range)).toMatchObject([
      { date: '2027-01-01', workoutCount: 2 },
      { date: '2027-12-31', workoutCount: 1 },
    ]);
  });

  it('rank sets by weight, then reps, then age', async () => {
    const workoutId = await logSession(1, 'squat', [
      [50, 20],
      [60, 5],
      [60, 6],
    ]);
    await logSession(2, 'squat', [[60, 6]]);
    expect(await listPersonalBests(database)).toMatchObject([
      { workoutId, weightKg: 60, repCount: 6 },
    ]);
  });

  it('take the fastest run from those of at least a kilometre', async () => {
    await logRun(1, { id: 'long', distanceMeters: 10_000, durationMs: 60 * MINUTE_MS });
    await logRun(2, { id: 'fast', distanceMeters: 5000, durationMs: 25 * MINUTE_MS });
    await logRun(3, { id: 'sprint', distanceMeters: 400, durationMs: MINUTE_MS });
    expect(await listPersonalBests(database)).toMatchObject([
      { type: 'distance', workoutId: 'long' },
      { type: 'speed', workoutId: 'fast' },
    ]);
  });
});
