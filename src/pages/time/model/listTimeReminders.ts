import { listPhaseEnds, readTimers, type Timer } from '../../../entities/timer';
import { getTranslate } from '../../../shared/i18n';
import type { Reminder, ToolContext } from '../../../shared/navigation';
import { timeLocales } from '../locales';
import { describeWeekdays, getAlarmTitle, listOccurrences, type Alarm } from './alarm';
import { listAlarms } from './alarmRepository';
import { getCountdownLabel } from './countdown';
import { getIntervalLabel } from './interval';

function listAlarmReminders(alarm: Alarm, now: number): Reminder[] {
  const t = getTranslate(timeLocales);
  const title = getAlarmTitle(alarm);
  const body = t('alarmDetail', { days: describeWeekdays(alarm.weekdays) });
  return listOccurrences(alarm, now).map(({ id, time, isSnooze }) => ({
    id,
    time,
    kind: 'alarm',
    title,
    body: isSnooze ? t('alarmDetail', { days: t('snoozed') }) : body,
    target: { name: 'AlarmRinging', params: { alarmId: alarm.id } },
    icon: 'interface-essential-clock',
    canSnooze: true,
  }));
}

function listCountdownReminders(timer: Timer): Reminder[] {
  return listPhaseEnds(timer).map(({ time }) => ({
    id: `countdown/${time}`,
    time,
    kind: 'alarm',
    title: getTranslate(timeLocales)('timeIsUp'),
    body: getCountdownLabel(timer),
    target: { name: 'Time', params: { tab: 'timer' } },
    icon: 'interface-essential-stopwatch',
  }));
}

function listIntervalReminders(timer: Timer): Reminder[] {
  const body = getTranslate(timeLocales)('tab.interval');
  return listPhaseEnds(timer).map(({ phaseIndex, time }) => ({
    id: `interval/${phaseIndex}`,
    time,
    kind: 'timer',
    title: getIntervalLabel(timer, phaseIndex + 1),
    body,
    target: { name: 'Time', params: { tab: 'interval' } },
  }));
}

/** Includes recent alarms, so that the scheduler can find one that a zone change has skipped. */
export async function listTimeReminders({ services, store }: ToolContext): Promise<Reminder[]> {
  const alarms = await listAlarms(store.database);
  const { countdown, interval } = await readTimers(store.database);
  const now = services.clock.getTime();
  return [
    ...alarms.flatMap(alarm => listAlarmReminders(alarm, now)),
    ...(countdown ? listCountdownReminders(countdown) : []),
    ...(interval ? listIntervalReminders(interval) : []),
  ];
}
