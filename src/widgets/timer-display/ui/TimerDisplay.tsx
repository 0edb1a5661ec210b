import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Timer } from '../../../entities/timer';
import { ReminderPermissionNotice } from '../../../features/schedule-reminders';
import { useTranslate } from '../../../shared/i18n';
import { formatDuration } from '../../../shared/lib';
import { createStyleHook, radii, spacing } from '../../../shared/theme';
import { PixelText, Text, usePlayHaptic } from '../../../shared/ui';
import { timerDisplayLocales } from '../locales';
import { BlockGrid } from './BlockGrid';
import { usePhaseIndex, useReadout } from './useClockSelector';

const READOUT_FONT_SIZE = 56;

/** The only part of the screen that renders each second. */
function TimerReadout({ timer, isPaused }: { timer: Timer; isPaused: boolean }): ReactNode {
  const { seconds, remainingFraction } = useReadout(timer);
  return (
    <>
      <PixelText
        role="timer"
        size={READOUT_FONT_SIZE}
        align="center"
        color={isPaused ? 'secondaryText' : 'text'}
      >
        {formatDuration(seconds, 2)}
      </PixelText>
      <BlockGrid remainingFraction={remainingFraction} />
    </>
  );
}

/** The notification gives the sound. This haptic also plays when notifications are denied. */
function usePhaseHaptic(phaseIndex: number): void {
  const playHaptic = usePlayHaptic();
  const previousIndex = useRef(phaseIndex);
  useEffect(() => {
    if (phaseIndex > previousIndex.current) playHaptic('warning');
    previousIndex.current = phaseIndex;
  }, [phaseIndex, playHaptic]);
}

interface TimerDisplayProps {
  timer: Timer;
  /** Names the current phase. */
  label: string;
  /** Says what comes next. A paused timer shows "Paused" instead. */
  caption: string;
}

export function TimerDisplay({ timer, label, caption }: TimerDisplayProps): ReactNode {
  const t = useTranslate(timerDisplayLocales);
  const styles = useStyles();
  const phaseIndex = usePhaseIndex(timer);
  usePhaseHaptic(phaseIndex);

  const phase = timer.phases.at(phaseIndex);
  const isRunning = phase !== undefined && timer.resumedAt !== null;
  const isPaused = phase !== undefined && timer.resumedAt === null && timer.elapsedMs > 0;
  const isInverted = phase?.type !== 'work';
  return (
    <>
      {isRunning && <ReminderPermissionNotice />}
      <View style={styles.root}>
        <View style={[styles.label, isInverted && styles.invertedLabel]}>
          <Text
            variant="chip"
            align="center"
            color={isInverted ? 'background' : 'text'}
            aria-live="polite"
          >
            {label}
          </Text>
        </View>
        <TimerReadout timer={timer} isPaused={isPaused} />
        <Text variant="metadata" color="secondaryText" align="center">
          {isPaused ? t('paused') : caption}
        </Text>
      </View>
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  label: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.fill,
  },
  invertedLabel: { backgroundColor: colors.text },
}));
