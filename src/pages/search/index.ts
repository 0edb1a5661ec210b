import { lazy } from 'react';
import type { ScreenMap } from '../../shared/navigation';

export const searchScreens: ScreenMap = { Search: lazy(() => import('./ui/SearchScreen')) };
