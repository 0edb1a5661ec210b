import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { periodLocales } from './locales';
import { listPeriodReminders } from './model/listPeriodReminders';

export const periodTool: ToolDefinition = {
  id: 'period',
  icon: 'photography-focus-flower',
  isPaid: false,
  locales: periodLocales,
  initialRoute: { name: 'Period' },
  screens: {
    Period: lazy(() => import('./ui/PeriodScreen')),
    PeriodDay: lazy(() => import('./ui/log/DayScreen')),
    PeriodSettings: lazy(() => import('./ui/settings/PeriodSettingsScreen')),
  },
  listReminders: listPeriodReminders,
};
