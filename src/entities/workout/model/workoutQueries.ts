import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { usePagedStoreQuery, useStoreQuery, type PagedQueryResult } from '../../../shared/storage';
import type { Route } from './route';
import { readRoute } from './routeRepository';
import type { WorkoutFilter } from './workout';
import { findWorkout, listWorkouts, type WorkoutSummary } from './workoutRepository';
import { listDailyTotals, type DailyTotals, type DateRange } from './workoutTotals';

export const WORKOUTS_RESOURCE = 'workouts';

export function useWorkout(workoutId: string): UseQueryResult<WorkoutSummary | null> {
  return useStoreQuery([WORKOUTS_RESOURCE, 'record', workoutId], ({ database }) =>
    findWorkout(database, workoutId),
  );
}

export function useWorkouts(filter: WorkoutFilter): PagedQueryResult<WorkoutSummary> {
  return usePagedStoreQuery([WORKOUTS_RESOURCE, 'list', filter], ({ database }, range) =>
    listWorkouts(database, filter, range),
  );
}

export function useDailyTotals(
  filter: WorkoutFilter,
  range: DateRange,
): UseQueryResult<DailyTotals[]> {
  return useStoreQuery(
    [WORKOUTS_RESOURCE, 'dailyTotals', filter, range],
    ({ database }) => listDailyTotals(database, filter, range),
    { placeholderData: keepPreviousData },
  );
}

/** A resource of its own, because no edit changes the route of a finished workout. */
export function useRoute(workoutId: string): UseQueryResult<Route> {
  return useStoreQuery(['routes', workoutId], ({ database }) => readRoute(database, workoutId));
}
