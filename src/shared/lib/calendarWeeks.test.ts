import { getFirstWeekday, listMonthWeeks } from './calendarWeeks';

it.each([
  ['GB', [1, 2, 3]],
  ['US', [1, 2]],
  ['EG', [1]],
])('ends the first week of January 2027 as %s does', (countryCode, expected) => {
  const [firstWeek] = listMonthWeeks(new Date(2027, 0, 20), getFirstWeekday(countryCode));
  expect(firstWeek.filter(Boolean).map(day => day.getDate())).toEqual(expected);
});

it.each([
  ['a leap February', 2028, 1, 29],
  ['a month whose clocks skip a midnight', 2027, 8, 30],
])('lists each day of %s once', (_name, year, monthIndex, dayCount) => {
  setTimeZone('America/Santiago');
  const days = listMonthWeeks(new Date(year, monthIndex, 1), 1)
    .flat()
    .filter(Boolean);
  expect(days.map(day => day.getDate() - 1)).toEqual([...Array(dayCount).keys()]);
});
