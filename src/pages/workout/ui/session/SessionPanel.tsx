import type { ReactNode } from 'react';
import { getElapsedMs, useWorkout } from '../../../../entities/workout';
import { useTranslate } from '../../../../shared/i18n';
import { formatDuration } from '../../../../shared/lib';
import { useOpenRoute, type RouteTarget } from '../../../../shared/navigation';
import { useCurrentTime } from '../../../../shared/services';
import { ActivityPanel, ActivityPlaceholder } from '../../../../widgets/timer-display';
import { workoutLocales } from '../../locales';
import { useWorkoutWrite } from '../../model/queries';
import { getRest, skipRest } from '../../model/session';

export default function SessionPanel({ activityId }: { activityId: string }): ReactNode {
  const t = useTranslate(workoutLocales);
  const { data: workout, isPending } = useWorkout(activityId);
  const now = useCurrentTime(1000);
  const openRoute = useOpenRoute();
  const runWrite = useWorkoutWrite();
  if (isPending) return <ActivityPlaceholder />;
  if (!workout) return null;

  const target: RouteTarget = { name: 'WorkoutSession', params: { workoutId: workout.id } };
  const rest = getRest(workout, now);
  return rest ? (
    <ActivityPanel
      label={`${t('title')} · ${t('rest')}`}
      value={formatDuration(rest.remainingSeconds, 2)}
      target={target}
      progress={rest.progress}
      action={{ icon: 'next', label: t('skip'), onPress: () => runWrite(skipRest) }}
    />
  ) : (
    <ActivityPanel
      label={t('title')}
      value={formatDuration(getElapsedMs(workout, now) / 1000, 2)}
      target={target}
      action={{ icon: 'arrow-right', label: t('continue'), onPress: () => openRoute(target) }}
    />
  );
}
