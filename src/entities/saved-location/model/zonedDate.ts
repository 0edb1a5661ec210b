import { millisecondsInDay } from 'date-fns/constants';
import attempt from 'lodash-es/attempt';
import isError from 'lodash-es/isError';
import memoize from 'lodash-es/memoize';

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

const getWeekdayFormat = memoize(
  (timeZone: string) => new Intl.DateTimeFormat('en-US', { weekday: 'short', timeZone }),
);

/** Hermes accepts only the zone names that the operating system knows. */
export function isSupportedTimeZone(timeZone: string): boolean {
  return !isError(attempt(getWeekdayFormat, timeZone));
}

/**
 * Returns the calendar day of `time` in `timeZone`, as `YYYY-MM-DD`. It is within a day of the UTC
 * date, so its weekday identifies it. That avoids `formatToParts`, which is unreliable on iOS.
 */
export function getZonedDate(time: number, timeZone: string): string {
  const weekdayName = getWeekdayFormat(timeZone).format(time);
  const day = [-1, 0, 1]
    .map(dayOffset => new Date(time + dayOffset * millisecondsInDay))
    .find(candidate => weekdayName.startsWith(WEEKDAY_NAMES[candidate.getUTCDay()]));
  if (!day) throw new RangeError(`weekdayName ${weekdayName} is not within a day of time ${time}`);
  return day.toISOString().slice(0, 10);
}
