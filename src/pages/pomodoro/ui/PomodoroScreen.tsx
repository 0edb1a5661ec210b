import { millisecondsInMinute } from 'date-fns/constants';
import { startOfDay } from 'date-fns/startOfDay';
import { useState, type ReactNode } from 'react';
import {
  createTimer,
  getEndTime,
  listPhaseEnds,
  useTimers,
  type Phase,
  type Timer,
} from '../../../entities/timer';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { useSetting } from '../../../shared/storage';
import { ButtonRow, IconButton, QueryScreen, Screen } from '../../../shared/ui';
import {
  PauseButton,
  ResetButton,
  SkipButton,
  StartButton,
  TimerDisplay,
  useClockSelector,
  usePhaseIndex,
  useTimerActions,
} from '../../../widgets/timer-display';
import { pomodoroLocales } from '../locales';
import { buildSessionPhases, getPhaseLabel, sessionSetting } from '../model/session';
import { SessionSheet } from './SessionSheet';
import { TodayRounds } from './TodayRounds';

function hasEndedBefore(timer: Timer | undefined, time: number): boolean {
  return timer !== undefined && (getEndTime(timer) ?? Infinity) < time;
}

function getMinutes({ durationMs }: Phase): number {
  return durationMs / millisecondsInMinute;
}

function useCaption(timer: Timer, phaseIndex: number): string {
  const t = useTranslate(pomodoroLocales);
  const { formatTime } = useFormatter();
  if (phaseIndex === timer.phases.length) return t('finishedHint');

  const phaseEnd = listPhaseEnds(timer).find(end => end.phaseIndex === phaseIndex);
  const nextPhase = timer.phases.at(phaseIndex + 1);
  if (!phaseEnd) {
    const work = getMinutes(timer.phases[phaseIndex]);
    return nextPhase ? t('plan', { work, rest: getMinutes(nextPhase) }) : '';
  }

  const time = formatTime(phaseEnd.time);
  if (!nextPhase) return t('endsAt', { time });
  return nextPhase.type === 'work'
    ? t('roundAt', { round: nextPhase.roundNumber, time })
    : t('breakAt', { minutes: getMinutes(nextPhase), time });
}

function SessionScreen({ storedTimer }: { storedTimer: Timer | undefined }): ReactNode {
  const t = useTranslate(pomodoroLocales);
  const [session] = useSetting(sessionSetting);
  const { startTimer } = useTimerActions('pomodoro');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const dayStartTime = useClockSelector(now => startOfDay(now).getTime());
  const startedTimer = hasEndedBefore(storedTimer, dayStartTime) ? undefined : storedTimer;
  const plannedPhases = buildSessionPhases(session);
  const timer = startedTimer ?? createTimer(plannedPhases, null);
  const phaseIndex = usePhaseIndex(timer);
  const caption = useCaption(timer, phaseIndex);
  const isActive = startedTimer !== undefined && phaseIndex < timer.phases.length;

  const actions = (
    <>
      {startedTimer && <ResetButton kind="pomodoro" timer={timer} />}
      <IconButton icon="settings-2" label={t('settings')} onPress={() => setIsSheetOpen(true)} />
    </>
  );
  const footer = isActive ? (
    <ButtonRow>
      <SkipButton kind="pomodoro" />
      <PauseButton kind="pomodoro" timer={timer} />
    </ButtonRow>
  ) : (
    <StartButton onPress={() => startTimer(plannedPhases)} />
  );

  return (
    <Screen title={t('title')} actions={actions} footer={footer}>
      <TimerDisplay timer={timer} label={getPhaseLabel(timer, phaseIndex)} caption={caption} />
      <TodayRounds dayStartTime={dayStartTime} phaseIndex={phaseIndex} />
      {isSheetOpen && (
        <SessionSheet isSessionActive={isActive} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}

export default function PomodoroScreen(): ReactNode {
  const t = useTranslate(pomodoroLocales);
  return (
    <QueryScreen title={t('title')} query={useTimers()}>
      {timers => <SessionScreen storedTimer={timers.pomodoro} />}
    </QueryScreen>
  );
}
