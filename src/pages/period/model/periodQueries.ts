import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { endOfMonth } from 'date-fns/endOfMonth';
import { startOfMonth } from 'date-fns/startOfMonth';
import { formatLocalDate } from '../../../shared/lib';
import { useStoreMutation, useStoreQuery } from '../../../shared/storage';
import type { CycleDay, DayUpdate } from './cycleDay';
import {
  deleteAllCycleDays,
  listCycleDays,
  readCycleDay,
  readHistory,
  readPattern,
  updateCycleDay,
} from './cycleDayRepository';
import type { Pattern } from './pattern';
import type { CycleHistory } from './phases';

const RESOURCE = 'cycleDays';

export function useCycleHistory(today: string): UseQueryResult<CycleHistory> {
  return useStoreQuery([RESOURCE, 'history', today], ({ database }) =>
    readHistory(database, today),
  );
}

export function usePattern(today: string): UseQueryResult<Pattern> {
  return useStoreQuery([RESOURCE, 'pattern', today], ({ database }) =>
    readPattern(database, today),
  );
}

export function useCycleDay(date: string): UseQueryResult<CycleDay> {
  return useStoreQuery([RESOURCE, 'day', date], ({ database }) => readCycleDay(database, date), {
    placeholderData: keepPreviousData,
  });
}

export function useMonthDays(month: Date): UseQueryResult<CycleDay[]> {
  const firstDate = formatLocalDate(startOfMonth(month));
  return useStoreQuery([RESOURCE, 'month', firstDate], ({ database }) =>
    listCycleDays(database, firstDate, formatLocalDate(endOfMonth(month))),
  );
}

export function useUpdateCycleDay(date: string): UseMutationResult<void, Error, DayUpdate> {
  return useStoreMutation([RESOURCE], ({ database }, update: DayUpdate) =>
    updateCycleDay(database, date, update),
  );
}

export function useDeleteAllCycleDays(): UseMutationResult<void, Error, void> {
  return useStoreMutation([RESOURCE], ({ database }) => deleteAllCycleDays(database));
}
