import { lazy } from 'react';
import type { ScreenMap } from '../../shared/navigation';

export { deleteInactiveGenerations } from './model/deleteInactiveGenerations';

export const backupScreens: ScreenMap = {
  Backup: lazy(() => import('./ui/BackupScreen')),
  Restore: lazy(() => import('./ui/RestoreScreen')),
};
