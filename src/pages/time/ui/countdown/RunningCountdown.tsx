import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { extendTimer, type Timer } from '../../../../entities/timer';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useServices } from '../../../../shared/services';
import { Button, ButtonRow } from '../../../../shared/ui';
import {
  PauseButton,
  ResetButton,
  TimerDisplay,
  usePhaseIndex,
  useTimerActions,
} from '../../../../widgets/timer-display';
import { timeLocales } from '../../locales';
import { getCountdownLabel } from '../../model/countdown';
import { TimeTabScreen } from '../TimeTabScreen';
import { useEndCaption } from '../useEndCaption';

export function RunningCountdown({ timer }: { timer: Timer }): ReactNode {
  const t = useTranslate(timeLocales);
  const tCommon = useTranslate(commonLocales);
  const { notifications } = useServices();
  const { changeTimer, deleteTimer } = useTimerActions('countdown');
  const isFinished = usePhaseIndex(timer) === timer.phases.length;
  const caption = useEndCaption(timer, isFinished);

  function addMinute(): void {
    if (isFinished) notifications.clearDeliveredAlarms();
    changeTimer((storedTimer, now) => extendTimer(storedTimer, now, millisecondsInMinute));
  }

  function closeTimer(): void {
    notifications.clearDeliveredAlarms();
    deleteTimer();
  }

  const footer = (
    <ButtonRow>
      <Button variant="secondary" label={t('addMinute')} onPress={addMinute} />
      {isFinished ? (
        <Button icon="check" label={tCommon('done')} onPress={closeTimer} />
      ) : (
        <PauseButton kind="countdown" timer={timer} />
      )}
    </ButtonRow>
  );
  return (
    <TimeTabScreen
      tab="timer"
      actions={!isFinished && <ResetButton kind="countdown" timer={timer} />}
      footer={footer}
    >
      <TimerDisplay
        timer={timer}
        label={isFinished ? t('timeIsUp') : getCountdownLabel(timer)}
        caption={caption}
      />
    </TimeTabScreen>
  );
}
