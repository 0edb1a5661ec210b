import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import chunk from 'lodash-es/chunk';
import range from 'lodash-es/range';

export const DAYS_PER_WEEK = 7;

const MONDAY = 1;
// The week data of Unicode CLDR 48, because Hermes has no `Intl.Locale`.
const FIRST_WEEKDAY_EXCEPTIONS = [
  {
    weekday: 0,
    countryCodes: `AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH
      MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW`,
  },
  { weekday: 5, countryCodes: 'MV' },
  { weekday: 6, countryCodes: 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY' },
];

/** Returns the day on which a week starts in the region, where 0 is Sunday. */
export function getFirstWeekday(countryCode: string): number {
  const exception = FIRST_WEEKDAY_EXCEPTIONS.find(({ countryCodes }) =>
    countryCodes.split(/\s+/).includes(countryCode),
  );
  return exception?.weekday ?? MONDAY;
}

/** Returns the index of `day` in a week that starts on `firstWeekday`. */
export function getWeekdayIndex(day: Date, firstWeekday: number): number {
  return (day.getDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns the days of `month` at local noon, in rows of seven that are padded with null. */
export function listMonthWeeks(month: Date, firstWeekday: number): (Date | null)[][] {
  const createDay = (dayNumber: number): Date =>
    new Date(month.getFullYear(), month.getMonth(), dayNumber, 12);
  const dayCount = getDaysInMonth(month);
  const leadingCount = getWeekdayIndex(createDay(1), firstWeekday);
  const cellCount = Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK) * DAYS_PER_WEEK;
  const cells = range(cellCount)
    .map(index => index - leadingCount + 1)
    .map(dayNumber => (dayNumber >= 1 && dayNumber <= dayCount ? createDay(dayNumber) : null));
  return chunk(cells, DAYS_PER_WEEK);
}
