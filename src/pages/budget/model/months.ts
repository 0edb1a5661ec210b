import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** Inclusive. Both ends are `YYYY-MM`. */
export interface MonthRange {
  firstMonth: string;
  lastMonth: string;
}

export const ALL_MONTHS: MonthRange = { firstMonth: '0000-01', lastMonth: '9999-12' };

export function formatMonthKey(instant: number | Date): string {
  return lightFormat(instant, 'yyyy-MM');
}

/** Returns the start of `month` in the phone's time zone. */
export function parseMonthKey(month: string): Date {
  return parseISO(month);
}

export function shiftMonth(month: string, offset: number): string {
  return formatMonthKey(addMonths(parseMonthKey(month), offset));
}

export function getMonthRange(month: string): MonthRange {
  return { firstMonth: month, lastMonth: month };
}

export function getYearRange(year: number): MonthRange {
  return { firstMonth: `${year}-01`, lastMonth: `${year}-12` };
}

export function listYearMonths(year: number): string[] {
  return Array.from({ length: 12 }, (_, index) => shiftMonth(`${year}-01`, index));
}
