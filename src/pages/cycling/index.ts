import { lazy } from 'react';
import { findActiveWorkout, ICON_BY_KIND } from '../../entities/workout';
import type { ToolDefinition } from '../../shared/navigation';
import { cyclingLocales } from './locales';

const Panel = lazy(() => import('./ui/CyclingPanel'));

export const cyclingTool: ToolDefinition = {
  id: 'cycling',
  icon: ICON_BY_KIND.cycling,
  isPaid: true,
  locales: cyclingLocales,
  initialRoute: { name: 'Cycling' },
  screens: { Cycling: lazy(() => import('./ui/CyclingScreen')) },
  async listRunningActivities({ store }) {
    const workout = await findActiveWorkout(store.database, 'cycling');
    return workout ? [{ id: workout.id, Panel }] : [];
  },
};
