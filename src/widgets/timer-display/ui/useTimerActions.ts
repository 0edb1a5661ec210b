import {
  createTimer,
  useUpdateTimer,
  type Phase,
  type Timer,
  type TimerKind,
} from '../../../entities/timer';
import { useRequestReminderPermission } from '../../../features/schedule-reminders';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useToast } from '../../../shared/ui';
import { timerDisplayLocales } from '../locales';

interface TimerActions {
  startTimer: (phases: Phase[]) => void;
  changeTimer: (transformTimer: (timer: Timer, now: number) => Timer) => void;
  deleteTimer: () => void;
  /** Deletes `timer`, and offers to undo that. */
  resetTimer: (timer: Timer) => void;
}

export function useTimerActions(kind: TimerKind): TimerActions {
  const t = useTranslate(timerDisplayLocales);
  const tCommon = useTranslate(commonLocales);
  const updateTimer = useUpdateTimer(kind);
  const requestPermission = useRequestReminderPermission();
  const { showToast, hideToast } = useToast();
  const deleteTimer = (): void => updateTimer(() => undefined);

  return {
    startTimer(phases) {
      // The toast's Undo would replace the new timer.
      hideToast();
      if (phases.length > 0) requestPermission();
      updateTimer((_timer, now) => createTimer(phases, now));
    },
    changeTimer: transformTimer => updateTimer((timer, now) => timer && transformTimer(timer, now)),
    deleteTimer,
    resetTimer(timer) {
      deleteTimer();
      const action = { label: tCommon('undo'), onPress: () => updateTimer(() => timer) };
      showToast({ message: t('wasReset'), action });
    },
  };
}
