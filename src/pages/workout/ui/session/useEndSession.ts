import { deleteWorkout } from '../../../../entities/workout';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation } from '../../../../shared/navigation';
import { useConfirm, useToast } from '../../../../shared/ui';
import { workoutLocales } from '../../locales';
import { useWorkoutWrite, type Session } from '../../model/queries';
import { finishSession } from '../../model/session';

export function useEndSession({
  workout,
  exercises,
}: Session): Record<'confirmFinish' | 'confirmDiscard', () => Promise<void>> {
  const t = useTranslate(workoutLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { hideToast } = useToast();
  // Both hide the toast, because its Undo would restore sets into a session that has ended.
  const runDiscard = useWorkoutWrite(() => {
    hideToast();
    navigation.goBack();
  });
  const runFinish = useWorkoutWrite(() => {
    hideToast();
    navigation.replace('WorkoutDetail', { workoutId: workout.id });
  });

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('discardTitle'),
      message: t(workout.setCount === 0 ? 'discardEmptyMessage' : 'discardMessage'),
      confirmLabel: tCommon('discard'),
      cancelLabel: t('keepGoing'),
      isDestructive: true,
    });
    if (isConfirmed) runDiscard(transaction => deleteWorkout(transaction, workout.id));
  }

  async function confirmFinish(): Promise<void> {
    if (workout.setCount === 0) return confirmDiscard();
    const pendingSetCount = exercises.flatMap(({ sets }) => sets).length - workout.setCount;
    const question = {
      title: t('finishTitle'),
      message: t('finishMessage', { count: pendingSetCount }),
      confirmLabel: tCommon('save'),
      cancelLabel: t('keepGoing'),
    };
    if (pendingSetCount === 0 || (await confirm(question))) runFinish(finishSession);
  }

  return { confirmFinish, confirmDiscard };
}
