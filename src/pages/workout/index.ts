import { lazy } from 'react';
import { findActiveWorkout, ICON_BY_KIND } from '../../entities/workout';
import type { ToolDefinition } from '../../shared/navigation';
import { workoutLocales } from './locales';
import { listRestReminders } from './model/listRestReminders';

const Panel = lazy(() => import('./ui/session/SessionPanel'));

export const workoutTool: ToolDefinition = {
  id: 'workout',
  icon: ICON_BY_KIND.strength,
  isPaid: true,
  locales: workoutLocales,
  initialRoute: { name: 'Workout' },
  screens: {
    Workout: lazy(() => import('./ui/WorkoutScreen')),
    WorkoutSession: lazy(() => import('./ui/session/SessionScreen')),
    WorkoutExercises: lazy(() => import('./ui/exercises/ExercisesScreen')),
    WorkoutResults: lazy(() => import('./ui/results/ResultsScreen')),
    WorkoutYear: lazy(() => import('./ui/year/YearScreen')),
    WorkoutDetail: lazy(() => import('./ui/detail/DetailScreen')),
    WorkoutEditor: lazy(() => import('./ui/detail/EditorScreen')),
  },
  listReminders: listRestReminders,
  async listRunningActivities({ store }) {
    const workout = await findActiveWorkout(store.database, 'strength');
    return workout ? [{ id: workout.id, Panel }] : [];
  },
};
