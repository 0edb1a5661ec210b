import type { UseQueryResult } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import range from 'lodash-es/range';
import { useDailyTotals, type DailyTotals, type WorkoutFilter } from '../../../entities/workout';
import {
  DAYS_PER_WEEK,
  formatLocalDate,
  getFirstWeekday,
  getWeekdayIndex,
} from '../../../shared/lib';
import { useCurrentTime, useServices } from '../../../shared/services';

export interface WeekTotals {
  filter: WorkoutFilter;
  dates: string[];
  currentDate: string;
  query: UseQueryResult<DailyTotals[]>;
}

/** Loads the current week. A screen waits for `query`, so that `WeekPanel` displaces no control. */
export function useWeekTotals(filter: WorkoutFilter): WeekTotals {
  const { region } = useServices();
  const now = useCurrentTime(millisecondsInMinute);
  const firstWeekday = getFirstWeekday(region.getSettings().countryCode);
  const currentIndex = getWeekdayIndex(new Date(now), firstWeekday);
  const dates = range(DAYS_PER_WEEK).map(index =>
    formatLocalDate(addDays(now, index - currentIndex)),
  );
  const query = useDailyTotals(filter, { firstDate: dates[0], lastDate: dates[DAYS_PER_WEEK - 1] });
  return { filter, dates, currentDate: dates[currentIndex], query };
}
