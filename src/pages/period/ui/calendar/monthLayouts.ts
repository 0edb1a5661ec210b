import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import { DAYS_PER_WEEK, getWeekdayIndex, parseLocalDate } from '../../../../shared/lib';

/** The calendar reaches 30 years back. */
export const CURRENT_MONTH_INDEX = 360;
const FUTURE_MONTH_COUNT = 6;

// Both fit one line of text at the largest text size.
export const MONTH_TITLE_HEIGHT = 44;
export const WEEK_HEIGHT = 48;

interface MonthLayout {
  month: Date;
  index: number;
  offset: number;
  length: number;
}

export function listMonthLayouts(today: string, firstWeekday: number): MonthLayout[] {
  const currentMonth = setDate(parseLocalDate(today), 1);
  const layouts: MonthLayout[] = [];
  let offset = 0;
  for (let index = 0; index <= CURRENT_MONTH_INDEX + FUTURE_MONTH_COUNT; index++) {
    const month = addMonths(currentMonth, index - CURRENT_MONTH_INDEX);
    const leadingDayCount = getWeekdayIndex(month, firstWeekday);
    const weekCount = Math.ceil((leadingDayCount + getDaysInMonth(month)) / DAYS_PER_WEEK);
    const length = MONTH_TITLE_HEIGHT + weekCount * WEEK_HEIGHT;
    layouts.push({ month, index, offset, length });
    offset += length;
  }
  return layouts;
}
