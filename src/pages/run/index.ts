import { lazy } from 'react';
import { findActiveWorkout, ICON_BY_KIND } from '../../entities/workout';
import type { ToolDefinition } from '../../shared/navigation';
import { runLocales } from './locales';

const Panel = lazy(() => import('./ui/RunPanel'));

export const runTool: ToolDefinition = {
  id: 'run',
  icon: ICON_BY_KIND.run,
  isPaid: true,
  locales: runLocales,
  initialRoute: { name: 'Run' },
  screens: { Run: lazy(() => import('./ui/RunScreen')) },
  async listRunningActivities({ store }) {
    const workout = await findActiveWorkout(store.database, 'run');
    return workout ? [{ id: workout.id, Panel }] : [];
  },
};
