import { lazy } from 'react';
import type { ScreenMap } from '../../shared/navigation';

export { LifetimeGate } from './ui/LifetimeGate';

export const lifetimeScreens: ScreenMap = { Lifetime: lazy(() => import('./ui/LifetimeScreen')) };
