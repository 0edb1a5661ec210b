import { millisecondsInHour } from 'date-fns/constants';
import findLast from 'lodash-es/findLast';
import { z } from 'zod';
import {
  createWorkout,
  findActiveWorkout,
  findWorkout,
  saveWorkout,
  stopTimer,
  type Workout,
} from '../../../entities/workout';
import type { SqlExecutor } from '../../../shared/database';
import { generateId } from '../../../shared/lib';
import { defineSetting } from '../../../shared/storage';
import { deleteSets, insertSets, listInitialValues, listSets, updateSet } from './setRepository';

// A session left open for longer than this after its last set is taken to have ended at that set.
const MAX_IDLE_MS = millisecondsInHour;

/** 0 switches the rest timer off. */
export const REST_OPTIONS_SECONDS = [0, 30, 45, 60, 90, 120, 180, 300];

export const restSecondsSetting = defineSetting('workout.restSeconds', z.int().min(0), 90);

async function updateActiveSession(
  transaction: SqlExecutor,
  getChanges: (workout: Workout) => Partial<Workout>,
): Promise<void> {
  const workout = await findActiveWorkout(transaction, 'strength');
  if (workout) await saveWorkout(transaction, { ...workout, ...getChanges(workout) });
}

/** Returns the id of the active session. A new one copies the sets of `templateId`, not done. */
export async function startSession(
  transaction: SqlExecutor,
  now: number,
  templateId?: string,
): Promise<string> {
  const activeWorkout = await findActiveWorkout(transaction, 'strength');
  if (activeWorkout) return activeWorkout.id;

  const template = templateId === undefined ? null : await findWorkout(transaction, templateId);
  const workout = { ...createWorkout('strength', now), name: template?.name ?? '' };
  await saveWorkout(transaction, workout);
  const sets = template ? await listSets(transaction, template.id) : [];
  await insertSets(
    transaction,
    sets.map(set => ({ ...set, id: generateId(), workoutId: workout.id, isDone: false })),
  );
  return workout.id;
}

/** A set that is added to a finished workout is done from the start. */
async function isFinished(transaction: SqlExecutor, workoutId: string): Promise<boolean> {
  return (await findWorkout(transaction, workoutId))?.status === 'finished';
}

/** Appends a copy of the exercise's last set. */
export async function appendSet(
  transaction: SqlExecutor,
  workoutId: string,
  exerciseId: string,
): Promise<void> {
  const lastSet = findLast(await listSets(transaction, workoutId), { exerciseId });
  if (!lastSet) return;
  const setIndex = lastSet.setIndex + 1;
  const isDone = await isFinished(transaction, workoutId);
  await insertSets(transaction, [{ ...lastSet, id: generateId(), setIndex, isDone }]);
}

/** Adds the exercise with last time's sets. Does nothing if the workout already has it. */
export async function addExercise(
  transaction: SqlExecutor,
  workoutId: string,
  exerciseId: string,
): Promise<void> {
  const sets = await listSets(transaction, workoutId);
  if (sets.some(set => set.exerciseId === exerciseId)) return;

  const isDone = await isFinished(transaction, workoutId);
  const exerciseIndex = (sets.at(-1)?.exerciseIndex ?? -1) + 1;
  const fields = { workoutId, exerciseId, exerciseIndex, isDone };
  const initialValues = await listInitialValues(transaction, workoutId, exerciseId);
  await insertSets(
    transaction,
    initialValues.map((values, setIndex) => ({ ...values, ...fields, id: generateId(), setIndex })),
  );
}

/** Marks a set of the active session as done, and starts the rest timer. */
export async function completeSet(
  transaction: SqlExecutor,
  setId: string,
  now: number,
  restSeconds: number,
): Promise<void> {
  await updateSet(transaction, setId, { isDone: true });
  const restEndsAt = restSeconds > 0 ? now + restSeconds * 1000 : null;
  await updateActiveSession(transaction, () => ({ lastActivityAt: now, restEndsAt }));
}

export function extendRest(transaction: SqlExecutor, seconds: number): Promise<void> {
  return updateActiveSession(transaction, ({ restEndsAt }) => ({
    restEndsAt: restEndsAt === null ? null : restEndsAt + seconds * 1000,
  }));
}

export function skipRest(transaction: SqlExecutor): Promise<void> {
  return updateActiveSession(transaction, () => ({ restEndsAt: null }));
}

interface Rest {
  remainingSeconds: number;
  /** 0..1. */
  progress: number;
}

/** Returns null unless the rest timer is running. */
export function getRest({ lastActivityAt, restEndsAt }: Workout, now: number): Rest | null {
  if (lastActivityAt === null || restEndsAt === null || restEndsAt <= now) return null;
  return {
    remainingSeconds: Math.ceil((restEndsAt - now) / 1000),
    progress: (now - lastActivityAt) / (restEndsAt - lastActivityAt),
  };
}

/** Ends the active session, and deletes its sets that are not done. */
export async function finishSession(transaction: SqlExecutor, now: number): Promise<void> {
  const workout = await findActiveWorkout(transaction, 'strength');
  if (!workout) return;
  const sets = await listSets(transaction, workout.id);
  await deleteSets(
    transaction,
    sets.filter(set => !set.isDone),
  );
  const lastSetTime = workout.lastActivityAt ?? now;
  const endTime = now - lastSetTime > MAX_IDLE_MS ? lastSetTime : now;
  await saveWorkout(transaction, { ...stopTimer(workout, endTime), status: 'finished' });
}
