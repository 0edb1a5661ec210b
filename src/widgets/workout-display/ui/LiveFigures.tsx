import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getElapsedMs, getLastSplit } from '../../../entities/workout';
import { isTimeOnly, useRecorderState, type Recording } from '../../../features/record-route';
import { useTranslate } from '../../../shared/i18n';
import { formatDuration } from '../../../shared/lib';
import { useCurrentTime } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import { PixelText, Statistic, StatisticRow, Text } from '../../../shared/ui';
import { displayLocales } from '../locales';
import { useWorkoutFormatter } from './useWorkoutFormatter';

const MAIN_FONT_SIZE = 56;
// Twice a second, so that the timer never skips one.
const TICK_INTERVAL_MS = 500;

function MainFigure({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible aria-label={`${value} ${label}`} style={styles.mainFigure}>
      <PixelText
        size={MAIN_FONT_SIZE}
        style={[styles.value, { width: value.length * MAIN_FONT_SIZE }]}
      >
        {value}
      </PixelText>
      <Text color="secondaryText">{label}</Text>
    </View>
  );
}

export function LiveFigures({
  recording: { workout, route },
}: {
  recording: Recording;
}): ReactNode {
  const t = useTranslate(displayLocales);
  const formatter = useWorkoutFormatter();
  const hasNoGps = useRecorderState(({ gps }) => isTimeOnly(gps.status));
  const durationMs = getElapsedMs(workout, useCurrentTime(TICK_INTERVAL_MS));
  const time = formatDuration(durationMs / 1000, 2);
  if (hasNoGps && !route.lastPoint) return <MainFigure value={time} label={formatter.timeLabel} />;

  const distanceMeters = route.lastPoint?.distanceMeters ?? 0;
  const unit = formatter.units.distance;
  return (
    <>
      <MainFigure
        value={formatter.formatDistance(distanceMeters)}
        label={formatter.distanceLabel}
      />
      <StatisticRow>
        <Statistic value={time} label={formatter.timeLabel} />
        <Statistic
          value={formatter.formatRate(workout.kind, { distanceMeters, durationMs })}
          label={formatter.getAverageLabel(workout.kind)}
        />
        <Statistic
          value={formatter.formatRate(workout.kind, getLastSplit(route, unit))}
          label={t(`lastSplitLabel.${unit}`)}
        />
      </StatisticRow>
    </>
  );
}

const styles = StyleSheet.create({
  mainFigure: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  value: { flexShrink: 1 },
});
