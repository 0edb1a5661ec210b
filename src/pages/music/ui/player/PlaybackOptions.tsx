import { millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  usePlaybackState,
  usePlayer,
  type SleepTimerChoice,
} from '../../../../features/play-audio';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { SKIP_BACK_SEC, SKIP_FORWARD_SEC, useCurrentTime } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import { Chip, OptionSheet, useIsLargeText } from '../../../../shared/ui';
import { musicLocales } from '../../locales';

const RATES = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];
const SLEEP_TIMER_CHOICES: SleepTimerChoice[] = ['off', 5, 15, 30, 45, 60, 'trackEnd'];
const COUNTDOWN_INTERVAL_MS = 5_000;
// In a narrower window, the sleep timer's icon would push its chip onto a second row.
const MIN_WINDOW_WIDTH_FOR_ICON = 360;

function SpeedChip(): ReactNode {
  const t = useTranslate(musicLocales);
  const { formatNumber } = useFormatter();
  const player = usePlayer();
  const rate = usePlaybackState(state => state.rate);
  const [isOpen, setIsOpen] = useState(false);
  const formatRate = (value: number): string => `${formatNumber(value, 2, 1)}×`;
  return (
    <>
      <Chip
        label={formatRate(rate)}
        accessibilityLabel={t('speedValue', { speed: formatRate(rate) })}
        isSelected={rate !== 1}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('speed')}
          values={RATES}
          selectedValue={rate}
          getLabel={formatRate}
          onChange={player.setRate}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function SleepTimerChip(): ReactNode {
  const t = useTranslate(musicLocales);
  const player = usePlayer();
  const { choice, endTime } = usePlaybackState(state => state.sleepTimer);
  const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON;
  const currentTime = useCurrentTime(COUNTDOWN_INTERVAL_MS);
  const [isOpen, setIsOpen] = useState(false);

  function formatChoice(value: SleepTimerChoice): string {
    if (typeof value === 'number') return t('sleepMinutes', { minutes: value });
    return t(value === 'off' ? 'sleepOff' : 'sleepAtEnd');
  }

  /** Returns null while no timer runs. */
  function formatCountdown(): string | null {
    if (choice === 'trackEnd') return t('sleepAtEndShort');
    if (endTime === null || endTime <= currentTime) return null;
    return formatChoice(Math.ceil((endTime - currentTime) / millisecondsInMinute));
  }

  const countdown = formatCountdown();
  return (
    <>
      <Chip
        icon={hasIcon ? 'moon' : undefined}
        label={countdown ?? t('sleep')}
        accessibilityLabel={t('sleepTimerValue', { value: countdown ?? t('sleepOff') })}
        isSelected={countdown !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('sleepTimer')}
          values={SLEEP_TIMER_CHOICES}
          selectedValue={countdown === null ? 'off' : choice}
          getLabel={formatChoice}
          onChange={player.setSleepTimer}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function PlaybackOptions(): ReactNode {
  const t = useTranslate(musicLocales);
  const player = usePlayer();
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.root, isLargeText && styles.wrappedRoot]}>
      <SpeedChip />
      <Chip
        label={t('skipBack', { seconds: SKIP_BACK_SEC })}
        accessibilityLabel={t('skipBackLabel', { seconds: SKIP_BACK_SEC })}
        onPress={() => player.seekBy(-SKIP_BACK_SEC)}
      />
      <Chip
        label={t('skipForward', { seconds: SKIP_FORWARD_SEC })}
        accessibilityLabel={t('skipForwardLabel', { seconds: SKIP_FORWARD_SEC })}
        onPress={() => player.seekBy(SKIP_FORWARD_SEC)}
      />
      <SleepTimerChip />
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
  wrappedRoot: { justifyContent: 'center', columnGap: spacing.sm },
});
