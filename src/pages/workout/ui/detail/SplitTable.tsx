import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listSplits, type Route, type RouteKind, type Split } from '../../../../entities/workout';
import { useTranslate } from '../../../../shared/i18n';
import { spacing } from '../../../../shared/theme';
import { BlockMeter, Section, Text, TextButton, useIsLargeText } from '../../../../shared/ui';
import { useWorkoutFormatter } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';

const SPLITS_PER_PAGE = 50;
// Splits differ by a few percent, which bars from zero would not show. A bar is empty at this
// share of the fastest speed.
const BAR_ORIGIN_RATIO = 0.6;

function getSpeed({ distanceMeters, durationMs }: Split): number {
  return distanceMeters / Math.max(durationMs, 1);
}

interface SplitRowProps {
  distanceText: string;
  rateText: string;
  fraction: number;
}

function SplitRow({ distanceText, rateText, fraction }: SplitRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const bar = (
    <BlockMeter
      fraction={fraction}
      blockCount={14}
      style={isLargeText ? styles.largeTextBar : styles.bar}
    />
  );
  return (
    <View accessible style={[styles.row, isLargeText && styles.largeTextRow]}>
      <Text variant="small" color="secondaryText" style={styles.distance}>
        {distanceText}
      </Text>
      {!isLargeText && bar}
      <Text variant="smallStrong" align="right" style={styles.rate}>
        {rateText}
      </Text>
      {isLargeText && bar}
    </View>
  );
}

export function SplitTable({ route, kind }: { route: Route; kind: RouteKind }): ReactNode {
  const t = useTranslate(workoutLocales);
  const { distanceLabel, formatDistance, formatRate, getRateLabel, units } = useWorkoutFormatter();
  const [visibleCount, setVisibleCount] = useState(SPLITS_PER_PAGE);
  const splits = listSplits(route, units.distance);
  if (splits.length === 0) return null;

  const maxSpeed = Math.max(...splits.map(getSpeed));
  const wholeSplitCount = route.marks[units.distance].length;
  const totalDistance = formatDistance(route.lastPoint?.distanceMeters ?? 0);
  return (
    <Section title={t('splits')} gap={6}>
      {splits.slice(0, visibleCount).map((split, index) => (
        <SplitRow
          key={index}
          distanceText={`${index < wholeSplitCount ? index + 1 : totalDistance} ${distanceLabel}`}
          rateText={`${formatRate(kind, split)} ${getRateLabel(kind)}`}
          fraction={(getSpeed(split) / maxSpeed - BAR_ORIGIN_RATIO) / (1 - BAR_ORIGIN_RATIO)}
        />
      ))}
      {splits.length > visibleCount && (
        <TextButton
          label={t('showMoreSplits')}
          onPress={() => setVisibleCount(visibleCount + SPLITS_PER_PAGE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  distance: { minWidth: 72 },
  bar: { flex: 1, overflow: 'hidden' },
  rate: { minWidth: 76 },
  largeTextRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  largeTextBar: { width: '100%', marginBottom: spacing.sm },
});
