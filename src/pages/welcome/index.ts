import { lazy } from 'react';
import type { ScreenMap } from '../../shared/navigation';

export const welcomeScreens: ScreenMap = { Welcome: lazy(() => import('./ui/WelcomeScreen')) };
