import { findActiveWorkout } from '../../../entities/workout';
import { getTranslate } from '../../../shared/i18n';
import type { Reminder, ToolContext } from '../../../shared/navigation';
import { workoutLocales } from '../locales';

export async function listRestReminders({ services, store }: ToolContext): Promise<Reminder[]> {
  const workout = await findActiveWorkout(store.database, 'strength');
  if (!workout || workout.restEndsAt === null || workout.restEndsAt <= services.clock.getTime()) {
    return [];
  }
  const t = getTranslate(workoutLocales);
  return [
    {
      id: 'rest',
      time: workout.restEndsAt,
      kind: 'timer',
      title: t('restFinished'),
      body: t('restFinishedHint'),
      target: { name: 'WorkoutSession', params: { workoutId: workout.id } },
    },
  ];
}
