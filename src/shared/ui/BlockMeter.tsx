import clamp from 'lodash-es/clamp';
import range from 'lodash-es/range';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook } from '../theme';

interface BlockMeterProps {
  /** 0..1. */
  fraction: number;
  /** Without a label, the meter is decoration and hidden from screen readers. */
  label?: string;
  blockCount?: number;
  blockHeight?: number;
  style?: StyleProp<ViewStyle>;
}

export function BlockMeter({
  fraction,
  label,
  blockCount = 24,
  blockHeight = 10,
  style,
}: BlockMeterProps): ReactNode {
  const styles = useStyles();
  const clampedFraction = clamp(fraction, 0, 1);
  // Any progress at all fills the first block.
  const filledCount = Math.max(Math.round(clampedFraction * blockCount), fraction > 0 ? 1 : 0);
  return (
    <View
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clampedFraction * 100)}
      style={[styles.root, { height: blockHeight }, style]}
    >
      {range(blockCount).map(index => (
        <View key={index} style={[styles.block, index < filledCount && styles.filledBlock]} />
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { flexDirection: 'row', gap: 3 },
  block: { flex: 1, backgroundColor: colors.strongFill },
  filledBlock: { backgroundColor: colors.text },
}));
