import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import range from 'lodash-es/range';
import {
  createWorkout,
  EMPTY_ROUTE,
  extendRoute,
  insertRoutePoints,
  saveRouteSnapshot,
  saveWorkout,
  type RouteKind,
  type Workout,
} from '../../../src/entities/workout';
import { createCustomExercise } from '../../../src/pages/workout/model/exercises';
import { insertSets } from '../../../src/pages/workout/model/setRepository';
import type { SqlExecutor } from '../../../src/shared/database';
import { generateId } from '../../../src/shared/lib';
import type { Services } from '../../../src/shared/services';
import type { DataStore } from '../../../src/shared/storage';
import { createLoopRoute } from '../routes';

const HISTORY_DAY_COUNT = 400;
// Older runs and rides get no points, so that the set is quick to add.
const ROUTE_DAY_COUNT = 21;
const ROUTE_STEP_COUNT = 120;

const PLANS = [
  { name: 'Full body A', weightsKg: { squat: 62.5, benchPress: 42.5, barbellRow: 40 } },
  { name: 'Full body B', weightsKg: { deadlift: 85, overheadPress: 27.5, pullUp: 0 } },
];

/** Returns a repeatable number in 0..1. */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 12.9898) * 43_758.5453) % 1;
}

async function addStrength(
  database: SqlExecutor,
  workout: Workout,
  ageDays: number,
): Promise<void> {
  const { name, weightsKg } = PLANS[new Date(workout.startedAt).getDay() === 1 ? 0 : 1];
  const durationMs = Math.round(25 * 60 + 45 * 60 * getNoise(ageDays + 0.1)) * 1000;
  await saveWorkout(database, { ...workout, name, durationMs });
  const sets = Object.entries(weightsKg).flatMap(([exerciseId, latestKg], exerciseIndex) =>
    range(3).map(setIndex => ({
      id: generateId(),
      workoutId: workout.id,
      exerciseId,
      exerciseIndex,
      setIndex,
      weightKg: Math.max(0, latestKg - 2.5 * Math.floor((ageDays + 73) / 80)),
      repCount: setIndex === 2 ? 6 : 8,
      isDone: true,
    })),
  );
  await insertSets(database, sets);
}

async function addRoute(database: SqlExecutor, workout: Workout, ageDays: number): Promise<void> {
  const isRun = workout.kind === 'run';
  const distanceMeters = (isRun ? 4000 : 14_000) * (1 + 1.5 * getNoise(ageDays + 0.2));
  const speed = (isRun ? 2.85 : 6) * (1 + 0.15 * getNoise(ageDays + 0.3));
  const durationMs = Math.round((1000 * distanceMeters) / speed);
  await saveWorkout(database, { ...workout, distanceMeters, durationMs });
  if (ageDays > ROUTE_DAY_COUNT) return;

  const getCoordinates = createLoopRoute(distanceMeters * 1.06, ageDays);
  const points = range(ROUTE_STEP_COUNT + 1).map(index => {
    const ratio = index / ROUTE_STEP_COUNT;
    const elapsedMs = Math.round(durationMs * (ratio + 0.008 * Math.sin(3 * Math.PI * ratio)));
    return {
      ...getCoordinates(ratio * distanceMeters),
      segmentIndex: 0,
      time: workout.startedAt + elapsedMs,
      elapsedMs,
      distanceMeters: ratio * distanceMeters,
    };
  });
  await insertRoutePoints(database, workout.id, points);
  await saveRouteSnapshot(database, workout.id, extendRoute(EMPTY_ROUTE, points));
}

const KINDS_BY_WEEKDAY: Partial<Record<number, RouteKind | 'strength'>> = {
  0: 'cycling',
  1: 'strength',
  2: 'run',
  4: 'strength',
  6: 'run',
};

export default function addWorkoutSamples(
  { clock }: Pick<Services, 'clock'>,
  { database }: Pick<DataStore, 'database'>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    await createCustomExercise(transaction, 'Farmer’s carry');
    for (const ageDays of range(HISTORY_DAY_COUNT, 0)) {
      const minutes = Math.round(50 * getNoise(ageDays + 0.4));
      const start = set(subDays(clock.getTime(), ageDays), { hours: 7, minutes });
      const kind = KINDS_BY_WEEKDAY[start.getDay()];
      const attendance = 0.4 + 0.45 * Math.sin((Math.PI * start.getMonth()) / 11);
      if (!kind || (ageDays > 14 && getNoise(ageDays) > attendance)) continue;

      const workout: Workout = {
        ...createWorkout(kind, start.getTime()),
        status: 'finished',
        resumedAt: null,
      };
      await (kind === 'strength' ? addStrength : addRoute)(transaction, workout, ageDays);
    }
  });
}
