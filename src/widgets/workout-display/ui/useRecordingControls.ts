import type { RouteKind, Workout } from '../../../entities/workout';
import { useRecorderAction } from '../../../features/record-route';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useOpenRoute } from '../../../shared/navigation';
import { useConfirm, type IconName } from '../../../shared/ui';
import { displayLocales } from '../locales';

export interface PauseControl {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function usePauseControl(isPaused: boolean): PauseControl {
  const t = useTranslate(displayLocales);
  const runAction = useRecorderAction();
  return {
    icon: isPaused ? 'play' : 'pause',
    label: t(isPaused ? 'resume' : 'pause'),
    onPress: () =>
      runAction(recorder => (isPaused ? recorder.resumeRecording() : recorder.pauseRecording())),
  };
}

export function useEndControls({
  id,
  kind,
}: Workout<RouteKind>): Record<'confirmFinish' | 'confirmDiscard', () => Promise<void>> {
  const t = useTranslate(displayLocales);
  const tCommon = useTranslate(commonLocales);
  const confirm = useConfirm();
  const openRoute = useOpenRoute();
  const runAction = useRecorderAction();
  const runFinishAction = useRecorderAction(() =>
    openRoute({ name: 'WorkoutDetail', params: { workoutId: id } }),
  );

  return {
    async confirmFinish() {
      const isConfirmed = await confirm({
        title: t(`finishTitle.${kind}`),
        message: t('finishMessage'),
        confirmLabel: tCommon('save'),
        cancelLabel: t('keepGoing'),
      });
      if (isConfirmed) runFinishAction(recorder => recorder.finishRecording());
    },
    async confirmDiscard() {
      const isConfirmed = await confirm({
        title: t(`discardTitle.${kind}`),
        message: t('discardMessage'),
        confirmLabel: tCommon('discard'),
        isDestructive: true,
      });
      if (isConfirmed) runAction(recorder => recorder.discardRecording());
    },
  };
}
