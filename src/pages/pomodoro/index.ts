import { lazy } from 'react';
import { isTimerActive, readTimers } from '../../entities/timer';
import type { ToolDefinition } from '../../shared/navigation';
import { pomodoroLocales } from './locales';
import { listPomodoroReminders } from './model/listPomodoroReminders';

const Panel = lazy(() => import('./ui/PomodoroPanel'));

export const pomodoroTool: ToolDefinition = {
  id: 'pomodoro',
  icon: 'interface-essential-waiting-hourglass-loading',
  isPaid: false,
  locales: pomodoroLocales,
  initialRoute: { name: 'Pomodoro' },
  screens: { Pomodoro: lazy(() => import('./ui/PomodoroScreen')) },
  listReminders: listPomodoroReminders,
  async listRunningActivities({ services, store }) {
    const { pomodoro } = await readTimers(store.database);
    return isTimerActive(pomodoro, services.clock.getTime()) ? [{ id: 'pomodoro', Panel }] : [];
  },
};
