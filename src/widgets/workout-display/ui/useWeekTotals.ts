import type { UseQueryResult } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import range from 'lodash-es/range';
import { useDailyTotals, type DailyTotals, type WorkoutFilter } from '../../../entities/workout';
import { DAYS_PER_WEEK, formatLocalDate, getWeekdayIndex } from '../../../shared/lib';
import { useCurrentTime } from '../../../shared/services';
import { useFirstWeekday } from '../../../shared/ui';

export interface WeekTotals {
  filter: WorkoutFilter;
  dates: string[];
  currentDate: string;
  query: UseQueryResult<DailyTotals[]>;
}

/** Loads the current week. A screen waits for `query`, so that `WeekPanel` displaces no control. */
export function useWeekTotals(filter: WorkoutFilter): WeekTotals {
  const now = useCurrentTime(millisecondsInMinute);
  const firstWeekday = useFirstWeekday();
  const currentIndex = getWeekdayIndex(new Date(now), firstWeekday);
  const dates = range(DAYS_PER_WEEK).map(index =>
    formatLocalDate(addDays(now, index - currentIndex)),
  );
  const query = useDailyTotals(filter, { firstDate: dates[0], lastDate: dates[DAYS_PER_WEEK - 1] });
  return { filter, dates, currentDate: dates[currentIndex], query };
}
