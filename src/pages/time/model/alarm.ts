import range from 'lodash-es/range';
import xor from 'lodash-es/xor';
import { RINGING_TIMEOUT_MS } from '../../../entities/reminder';
import { getTranslate } from '../../../shared/i18n';
import {
  addCalendarDays,
  DAYS_PER_WEEK,
  formatLocalDate,
  getLocalInstant,
  parseLocalDate,
} from '../../../shared/lib';
import type { TimeOfDay } from '../../../shared/services';
import { timeLocales } from '../locales';

/** In display order, numbered as by `Date.getDay`. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
export const MONDAY_TO_FRIDAY = WEEKDAYS.slice(0, 5);

const SCHEDULED_DAY_COUNT = 30;

export type Weekday = (typeof WEEKDAYS)[number];

export interface AlarmDraft extends TimeOfDay {
  id: string;
  label: string;
  /** Empty for an alarm that rings once. */
  weekdays: Weekday[];
  snoozeMinutes: number;
}

export interface Alarm extends AlarmDraft {
  isEnabled: boolean;
  enabledAt: number;
  /** The local date on which it rings if `weekdays` is empty. */
  firstDate: string;
  snoozedUntil: number | null;
  /** When it was last snoozed or dismissed. */
  silencedAt: number | null;
}

interface Occurrence {
  /** The same in every time zone, so that the scheduler recognises one that has already rung. */
  id: string;
  time: number;
  isSnooze: boolean;
}

export function buildEnabledAlarm(draft: AlarmDraft, now: number): Alarm {
  const today = formatLocalDate(now);
  const firstDate = getLocalInstant(today, draft) > now ? today : addCalendarDays(today, 1);
  return {
    ...draft,
    label: draft.label.trim(),
    isEnabled: true,
    enabledAt: now,
    firstDate,
    snoozedUntil: null,
    silencedAt: null,
  };
}

/** Starts yesterday, since an alarm from before midnight can still be ringing. */
function listRingDates({ weekdays, firstDate }: Alarm, now: number, dayCount: number): string[] {
  if (weekdays.length === 0) return [firstDate];
  const ringWeekdays = new Set<number>(weekdays);
  const today = formatLocalDate(now);
  return range(-1, dayCount + 1)
    .map(dayOffset => addCalendarDays(today, dayOffset))
    .filter(date => ringWeekdays.has(parseLocalDate(date).getDay()));
}

/** A repeating alarm is listed up to `dayCount` days after today. */
export function listOccurrences(
  alarm: Alarm,
  now: number,
  dayCount = SCHEDULED_DAY_COUNT,
): Occurrence[] {
  if (!alarm.isEnabled) return [];
  const occurrences = listRingDates(alarm, now, dayCount).map(date => ({
    id: `${alarm.id}/${alarm.enabledAt}/${date}`,
    time: getLocalInstant(date, alarm),
    isSnooze: false,
  }));
  const time = alarm.snoozedUntil;
  if (time === null) return occurrences;
  return [{ id: `${alarm.id}/${time}`, time, isSnooze: true }, ...occurrences];
}

export function listUpcomingOccurrences(
  alarm: Alarm,
  now: number,
  dayCount?: number,
): Occurrence[] {
  return listOccurrences(alarm, now, dayCount).filter(({ time }) => time > now);
}

/** Returns null if none of `alarms` will ring again. */
export function getNextRingTime(alarms: Alarm[], now: number): number | null {
  const times = alarms.flatMap(alarm =>
    listUpcomingOccurrences(alarm, now, DAYS_PER_WEEK).map(({ time }) => time),
  );
  return times.length === 0 ? null : Math.min(...times);
}

export function isAlarmRinging(alarm: Alarm, now: number): boolean {
  const earliestTime = Math.max(now - RINGING_TIMEOUT_MS, alarm.silencedAt ?? alarm.enabledAt);
  return listOccurrences(alarm, now, 0).some(({ time }) => time > earliestTime && time <= now);
}

export function getAlarmTitle({ label }: AlarmDraft): string {
  return label === '' ? getTranslate(timeLocales)('alarm') : label;
}

export function describeWeekdays(weekdays: Weekday[]): string {
  const t = getTranslate(timeLocales);
  if (weekdays.length === 0) return t('once');
  if (weekdays.length === WEEKDAYS.length) return t('everyDay');
  if (xor(weekdays, MONDAY_TO_FRIDAY).length === 0) return t('mondayToFriday');
  return WEEKDAYS.filter(weekday => weekdays.includes(weekday))
    .map(weekday => t(`weekday.${weekday}`))
    .join(', ');
}
