import { millisecondsInMinute } from 'date-fns/constants';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getElapsedMs, type Timer } from '../../../../entities/timer';
import { useTranslate } from '../../../../shared/i18n';
import { useCurrentTime } from '../../../../shared/services';
import { spacing } from '../../../../shared/theme';
import { BlockMeter, PixelText, Text } from '../../../../shared/ui';
import { timeLocales } from '../../locales';
import { convertToCentiseconds } from '../../model/laps';

const FRAME_INTERVAL_MS = 33;

const SecondsMeter = memo(function SecondsMeter({ seconds }: { seconds: number }): ReactNode {
  return <BlockMeter fraction={(seconds % 60) / 60} blockCount={20} blockHeight={14} />;
});

interface StopwatchReadoutProps {
  timer: Timer;
  formatTime: (centiseconds: number) => string;
}

export function StopwatchReadout({ timer, formatTime }: StopwatchReadoutProps): ReactNode {
  const t = useTranslate(timeLocales);
  const now = useCurrentTime(timer.resumedAt === null ? millisecondsInMinute : FRAME_INTERVAL_MS);
  const centiseconds = convertToCentiseconds(getElapsedMs(timer, now));
  const lapCount = timer.splitTimesMs.length;
  const lapTime = formatTime(centiseconds - convertToCentiseconds(timer.splitTimesMs.at(-1) ?? 0));
  return (
    <View style={styles.root}>
      <PixelText role="timer" size={40} align="center">
        {formatTime(centiseconds)}
      </PixelText>
      <SecondsMeter seconds={Math.floor(centiseconds / 100)} />
      <Text variant="small" color="secondaryText" align="center">
        {lapCount === 0 ? t('lapHint') : `${t('lapNumber', { number: lapCount + 1 })} · ${lapTime}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: spacing.lg, paddingTop: spacing.xl, paddingBottom: spacing.lg },
});
