import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { sunLocales } from './locales';
import { listPrayerReminders } from './model/listPrayerReminders';

export const sunTool: ToolDefinition = {
  id: 'sun',
  icon: 'weather-cloud-sun-fine',
  isPaid: false,
  locales: sunLocales,
  initialRoute: { name: 'Sun' },
  screens: {
    Sun: lazy(() => import('./ui/SunScreen')),
    SunSettings: lazy(() => import('./ui/SunSettingsScreen')),
  },
  listReminders: listPrayerReminders,
};
