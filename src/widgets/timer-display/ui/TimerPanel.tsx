import type { ReactNode } from 'react';
import { useTimers, type Timer, type TimerKind } from '../../../entities/timer';
import { useTranslate } from '../../../shared/i18n';
import { formatDuration } from '../../../shared/lib';
import type { RouteTarget } from '../../../shared/navigation';
import { timerDisplayLocales } from '../locales';
import { ActivityPanel, ActivityPlaceholder } from './ActivityPanel';
import { usePauseControl } from './TimerButtons';
import { usePhaseIndex, useReadout } from './useClockSelector';

interface TimerPanelProps {
  kind: TimerKind;
  target: RouteTarget;
  getLabel: (timer: Timer, phaseIndex: number) => string;
}

function LoadedPanel({
  kind,
  target,
  getLabel,
  timer,
}: TimerPanelProps & { timer: Timer }): ReactNode {
  const t = useTranslate(timerDisplayLocales);
  const pauseControl = usePauseControl({ kind, timer });
  const phaseIndex = usePhaseIndex(timer);
  const { seconds, remainingFraction } = useReadout(timer);
  const hasPhases = timer.phases.length > 0;
  if (hasPhases && phaseIndex === timer.phases.length) return null;

  const label = getLabel(timer, phaseIndex);
  return (
    <ActivityPanel
      label={timer.resumedAt === null ? t('pausedLabel', { label }) : label}
      value={formatDuration(seconds, 2)}
      target={target}
      action={pauseControl}
      progress={hasPhases ? 1 - remainingFraction : undefined}
    />
  );
}

export function TimerPanel(props: TimerPanelProps): ReactNode {
  const { data: timers, isPending } = useTimers();
  if (isPending) return <ActivityPlaceholder hasProgress={props.kind !== 'stopwatch'} />;
  const timer = timers?.[props.kind];
  return timer && <LoadedPanel {...props} timer={timer} />;
}
