import { lazy } from 'react';
import { isTimerActive, readTimers } from '../../entities/timer';
import type { RunningActivity, ToolContext, ToolDefinition } from '../../shared/navigation';
import { timeLocales } from './locales';
import { isAlarmRinging } from './model/alarm';
import { listAlarms, silenceAlarm } from './model/alarmRepository';
import { listTimeReminders } from './model/listTimeReminders';

const TIMER_KINDS = ['countdown', 'interval', 'stopwatch'] as const;

const AlarmPanel = lazy(() => import('./ui/alarms/AlarmPanel'));
const TimePanel = lazy(() => import('./ui/TimePanel'));

async function listRunningActivities({ services, store }: ToolContext): Promise<RunningActivity[]> {
  const [alarms, timers] = await Promise.all([
    listAlarms(store.database),
    readTimers(store.database),
  ]);
  const now = services.clock.getTime();
  const ringingAlarms = alarms.filter(alarm => isAlarmRinging(alarm, now));
  const activeKinds = TIMER_KINDS.filter(kind => isTimerActive(timers[kind], now));
  return [
    ...ringingAlarms.map(({ id }) => ({ id, Panel: AlarmPanel })),
    ...activeKinds.map(kind => ({ id: kind, Panel: TimePanel })),
  ];
}

export const timeTool: ToolDefinition = {
  id: 'time',
  icon: 'interface-essential-stopwatch',
  isPaid: false,
  locales: timeLocales,
  initialRoute: { name: 'Time' },
  screens: {
    Time: lazy(() => import('./ui/TimeScreen')),
    AlarmEditor: lazy(() => import('./ui/alarms/AlarmEditorScreen')),
    AlarmRinging: lazy(() => import('./ui/alarms/AlarmRingingScreen')),
  },
  listReminders: listTimeReminders,
  listRunningActivities,
  async handleAlarmAction({ services, store }, target, action) {
    if (target.name !== 'AlarmRinging') return;
    await silenceAlarm(store.database, target.params.alarmId, action, services.clock.getTime());
  },
};
