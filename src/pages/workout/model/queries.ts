import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  findActiveWorkout,
  findWorkout,
  readTotals,
  WORKOUTS_RESOURCE,
  type Totals,
  type Workout,
  type WorkoutFilter,
  type WorkoutSummary,
} from '../../../entities/workout';
import type { SqlExecutor } from '../../../shared/database';
import { useTranslate } from '../../../shared/i18n';
import { useServices } from '../../../shared/services';
import { useStoreMutation, useStoreQuery } from '../../../shared/storage';
import { workoutLocales } from '../locales';
import { listCustomExercises, listExercises, type Exercise } from './exercises';
import { listPersonalBests, type PersonalBest } from './personalBests';
import { listSessionExercises, type SessionExercise } from './setRepository';

export interface Session {
  workout: WorkoutSummary;
  exercises: SessionExercise[];
}

type WorkoutWrite<Result> = (transaction: SqlExecutor, now: number) => Promise<Result>;

export function useActiveSession(): UseQueryResult<Workout | null> {
  return useStoreQuery([WORKOUTS_RESOURCE, 'activeSession'], ({ database }) =>
    findActiveWorkout(database, 'strength'),
  );
}

export function useSession(workoutId: string): UseQueryResult<Session | null> {
  return useStoreQuery([WORKOUTS_RESOURCE, 'session', workoutId], async ({ database }) => {
    const workout = await findWorkout(database, workoutId);
    return workout && { workout, exercises: await listSessionExercises(database, workoutId) };
  });
}

export function useTotals(filter: WorkoutFilter): UseQueryResult<Totals> {
  return useStoreQuery(
    [WORKOUTS_RESOURCE, 'totals', filter],
    ({ database }) => readTotals(database, filter),
    { placeholderData: keepPreviousData },
  );
}

export function usePersonalBests(): UseQueryResult<PersonalBest[]> {
  return useStoreQuery([WORKOUTS_RESOURCE, 'bests'], ({ database }) => listPersonalBests(database));
}

export function useExercises(): Pick<UseQueryResult<Exercise[]>, 'data' | 'isError'> & {
  refetch: () => unknown;
} {
  const t = useTranslate(workoutLocales);
  const { data, isError, refetch } = useStoreQuery(
    [WORKOUTS_RESOURCE, 'exercises'],
    ({ database }) => listCustomExercises(database),
  );
  return { data: useMemo(() => data && listExercises(data, t), [data, t]), isError, refetch };
}

/** The name is empty until the exercises have loaded. */
export function useExerciseName(): (exerciseId: string) => string {
  const { data: exercises } = useExercises();
  return exerciseId => exercises?.find(({ id }) => id === exerciseId)?.name ?? '';
}

/** Returns a function that runs a write in a transaction, then reloads all workout queries. */
export function useWorkoutWrite<Result = void>(
  onSuccess?: (result: Result) => void,
): (write: WorkoutWrite<Result>) => void {
  const { clock } = useServices();
  return useStoreMutation(
    [WORKOUTS_RESOURCE],
    ({ database }, write: WorkoutWrite<Result>) =>
      database.runTransaction(transaction => write(transaction, clock.getTime())),
    { onSuccess },
  ).mutate;
}
