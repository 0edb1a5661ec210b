import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  pauseTimer,
  resumeTimer,
  skipPhase,
  type Timer,
  type TimerKind,
} from '../../../entities/timer';
import { useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { Button, IconButton, TextButton, useIsLargeText, type IconName } from '../../../shared/ui';
import { timerDisplayLocales } from '../locales';
import { useTimerActions } from './useTimerActions';

interface TimerButtonProps {
  kind: TimerKind;
  timer: Timer;
}

interface PauseControl {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function usePauseControl({ kind, timer }: TimerButtonProps): PauseControl {
  const t = useTranslate(timerDisplayLocales);
  const { changeTimer } = useTimerActions(kind);
  return timer.resumedAt === null
    ? { icon: 'play', label: t('resume'), onPress: () => changeTimer(resumeTimer) }
    : { icon: 'pause', label: t('pause'), onPress: () => changeTimer(pauseTimer) };
}

export function StartButton(props: { onPress: () => void; isDisabled?: boolean }): ReactNode {
  const t = useTranslate(timerDisplayLocales);
  return <Button {...props} icon="play" label={t('start')} />;
}

export function PauseButton(props: TimerButtonProps): ReactNode {
  return <Button {...usePauseControl(props)} />;
}

export function SkipButton({ kind }: { kind: TimerKind }): ReactNode {
  const t = useTranslate(timerDisplayLocales);
  const { changeTimer } = useTimerActions(kind);
  return <Button variant="secondary" label={t('skip')} onPress={() => changeTimer(skipPhase)} />;
}

/** For a screen's header, where a large label would leave the title no room. */
export function ResetButton({ kind, timer }: TimerButtonProps): ReactNode {
  const t = useTranslate(timerDisplayLocales);
  const { resetTimer } = useTimerActions(kind);
  const isLargeText = useIsLargeText();
  const action = { label: t('reset'), onPress: () => resetTimer(timer) };
  if (isLargeText) return <IconButton icon="undo" {...action} />;
  return (
    <View style={styles.headerAction}>
      <TextButton {...action} />
    </View>
  );
}

const styles = StyleSheet.create({ headerAction: { paddingHorizontal: spacing.sm } });
