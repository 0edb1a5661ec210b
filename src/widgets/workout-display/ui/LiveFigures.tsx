import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getElapsedMs, getLastSplit, ICON_BY_KIND } from '../../../entities/workout';
import type { Recording } from '../../../features/record-route';
import { useTranslate } from '../../../shared/i18n';
import { formatDuration } from '../../../shared/lib';
import { useCurrentTime } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import { Icon, PixelText, Statistic, StatisticRow, Text } from '../../../shared/ui';
import { displayLocales } from '../locales';
import { useWorkoutFormatter } from './useWorkoutFormatter';

const MAIN_FONT_SIZE = 56;
// Twice a second, so that the timer never skips one.
const TICK_INTERVAL_MS = 500;

/** Replaces the figures and the map while only the time is recorded. */
export function LiveTimer({ workout }: Pick<Recording, 'workout'>): ReactNode {
  const t = useTranslate(displayLocales);
  const durationMs = getElapsedMs(workout, useCurrentTime(TICK_INTERVAL_MS));
  return (
    <View style={styles.timer}>
      <Icon name={ICON_BY_KIND[workout.kind]} size={96} />
      <PixelText size={MAIN_FONT_SIZE} align="center" role="timer">
        {formatDuration(durationMs / 1000, 2)}
      </PixelText>
      <Text variant="sectionLabel" color="secondaryText">
        {t(workout.resumedAt === null ? 'paused' : 'timeOnly')}
      </Text>
    </View>
  );
}

export function LiveFigures({ recording }: { recording: Recording }): ReactNode {
  const t = useTranslate(displayLocales);
  const formatter = useWorkoutFormatter();
  const { workout, route } = recording;
  const durationMs = getElapsedMs(workout, useCurrentTime(TICK_INTERVAL_MS));
  const distanceMeters = route.lastPoint?.distanceMeters ?? 0;
  const distance = formatter.formatDistance(distanceMeters);
  const unit = formatter.units.distance;
  return (
    <>
      <View
        accessible
        aria-label={`${distance} ${formatter.distanceLabel}`}
        style={styles.distanceRow}
      >
        <PixelText
          size={MAIN_FONT_SIZE}
          style={[styles.distance, { width: distance.length * MAIN_FONT_SIZE }]}
        >
          {distance}
        </PixelText>
        <Text color="secondaryText">{formatter.distanceLabel}</Text>
      </View>
      <StatisticRow>
        <Statistic value={formatDuration(durationMs / 1000, 2)} label={formatter.timeLabel} />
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
  timer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  distanceRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  distance: { flexShrink: 1 },
});
