import { lazy } from 'react';
import type { ScreenMap } from '../../shared/navigation';

export { SettingsScreen } from './ui/SettingsScreen';

export const settingsScreens: ScreenMap = {
  Theme: lazy(() => import('./ui/ThemeScreen')),
  Units: lazy(() => import('./ui/UnitsScreen')),
  Privacy: lazy(() => import('./ui/PrivacyScreen')),
  Licenses: lazy(() => import('./ui/LicensesScreen')),
  License: lazy(() => import('./ui/LicenseScreen')),
};
