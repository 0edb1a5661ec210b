import type { ReactNode } from 'react';
import type { Timer } from '../../../../entities/timer';
import { commonLocales, useTranslate } from '../../../../shared/i18n';
import { useWakeLock } from '../../../../shared/navigation';
import { Button, ButtonRow } from '../../../../shared/ui';
import {
  PauseButton,
  ResetButton,
  SkipButton,
  TimerDisplay,
  usePhaseIndex,
  useTimerActions,
} from '../../../../widgets/timer-display';
import { getIntervalLabel } from '../../model/interval';
import { TimeTabScreen } from '../TimeTabScreen';
import { useEndCaption } from '../useEndCaption';

export function RunningInterval({ timer }: { timer: Timer }): ReactNode {
  const tCommon = useTranslate(commonLocales);
  const { deleteTimer } = useTimerActions('interval');
  const phaseIndex = usePhaseIndex(timer);
  const isFinished = phaseIndex === timer.phases.length;
  const caption = useEndCaption(timer, isFinished);
  useWakeLock(!isFinished && timer.resumedAt !== null);

  const footer = isFinished ? (
    <Button icon="check" label={tCommon('done')} onPress={deleteTimer} />
  ) : (
    <ButtonRow>
      <SkipButton kind="interval" />
      <PauseButton kind="interval" timer={timer} />
    </ButtonRow>
  );
  return (
    <TimeTabScreen
      tab="interval"
      actions={!isFinished && <ResetButton kind="interval" timer={timer} />}
      footer={footer}
    >
      <TimerDisplay timer={timer} label={getIntervalLabel(timer, phaseIndex)} caption={caption} />
    </TimeTabScreen>
  );
}
