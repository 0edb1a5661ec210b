import { lazy } from 'react';
import type { ToolDefinition } from '../../shared/navigation';
import { compassLocales } from './locales';

export const compassTool: ToolDefinition = {
  id: 'compass',
  icon: 'map-navigation-compass-direction',
  isPaid: false,
  locales: compassLocales,
  initialRoute: { name: 'Compass' },
  screens: { Compass: lazy(() => import('./ui/CompassScreen')) },
};
