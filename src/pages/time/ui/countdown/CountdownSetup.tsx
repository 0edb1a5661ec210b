import { millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { buildRounds } from '../../../../entities/timer';
import { useTranslate } from '../../../../shared/i18n';
import { useSetting } from '../../../../shared/storage';
import { sizes, spacing } from '../../../../shared/theme';
import { Chip, Keypad, type KeypadKey } from '../../../../shared/ui';
import { StartButton, useTimerActions } from '../../../../widgets/timer-display';
import { timeLocales } from '../../locales';
import {
  appendDigits,
  countdownDigitsSetting,
  parseDurationMs,
  PRESET_MINUTES,
} from '../../model/countdown';
import { TimeTabScreen } from '../TimeTabScreen';
import { DurationReadout } from './DurationReadout';

const DIGIT_ROWS = ['123', '456', '789'];
const MIN_KEYPAD_HEIGHT = 4 * sizes.touchTarget + 3 * spacing.sm;
const MAX_KEYPAD_HEIGHT = 304;

export function CountdownSetup(): ReactNode {
  const t = useTranslate(timeLocales);
  const { startTimer } = useTimerActions('countdown');
  const [lastDigits, setLastDigits] = useSetting(countdownDigitsSetting);
  // Null until a key is pressed, so that the first digit replaces `lastDigits`.
  const [typedDigits, setTypedDigits] = useState<string | null>(null);
  const digits = typedDigits ?? lastDigits;

  const startCountdown = (durationMs: number): void => startTimer(buildRounds(1, durationMs, 0));

  function startTypedCountdown(): void {
    setLastDigits(digits);
    startCountdown(parseDurationMs(digits));
  }

  const buildDigitKey = (label: string): KeypadKey => ({
    label,
    onPress: () => setTypedDigits(previousDigits => appendDigits(previousDigits ?? '', label)),
  });
  const deleteKey: KeypadKey = {
    label: t('deleteDigit'),
    icon: 'delete',
    tone: 'strong',
    onPress: () => setTypedDigits(digits.slice(0, -1)),
    onLongPress: () => setTypedDigits(''),
  };
  const keyRows = [
    ...DIGIT_ROWS.map(row => [...row].map(buildDigitKey)),
    [buildDigitKey('00'), buildDigitKey('0'), deleteKey],
  ];

  return (
    <TimeTabScreen
      toastPosition="top"
      tab="timer"
      footer={<StartButton isDisabled={digits === ''} onPress={startTypedCountdown} />}
    >
      <DurationReadout digits={digits} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.presets}
        contentContainerStyle={styles.presetRow}
      >
        {PRESET_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            icon="play"
            label={t('minutes', { minutes })}
            accessibilityLabel={t('startPreset', { minutes })}
            onPress={() => startCountdown(minutes * millisecondsInMinute)}
          />
        ))}
      </ScrollView>
      <Keypad rows={keyRows} style={styles.keypad} />
    </TimeTabScreen>
  );
}

const styles = StyleSheet.create({
  presets: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.gutter,
    marginVertical: -spacing.md,
  },
  presetRow: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  keypad: { flexGrow: 1, height: MIN_KEYPAD_HEIGHT, maxHeight: MAX_KEYPAD_HEIGHT },
});
