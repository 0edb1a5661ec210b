import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../../shared/theme';
import { BlockMeter, Text, useIsLargeText } from '../../../../shared/ui';

// Splits differ by a few percent, which bars from zero would not show. A bar is empty at this
// share of the fastest speed.
const BAR_ORIGIN_RATIO = 0.6;

interface SplitRowProps {
  distanceText: string;
  rateText: string;
  /** The split's speed as a share of the fastest split's. */
  speedRatio: number;
}

export function SplitRow({ distanceText, rateText, speedRatio }: SplitRowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const bar = (
    <BlockMeter
      fraction={(speedRatio - BAR_ORIGIN_RATIO) / (1 - BAR_ORIGIN_RATIO)}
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: 6 },
  distance: { minWidth: 72 },
  bar: { flex: 1, overflow: 'hidden' },
  rate: { minWidth: 76 },
  largeTextRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  largeTextBar: { width: '100%', marginBottom: spacing.sm },
});
