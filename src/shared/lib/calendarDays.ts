import { millisecondsInDay } from 'date-fns/constants';

// `Date.parse` reads `YYYY-MM-DD` as UTC, where every day has the same length.

/** Returns the day `dayCount` days after `date`. Both are `YYYY-MM-DD`. */
export function addCalendarDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}
