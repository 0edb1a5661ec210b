import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, radii, sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { useIsLargeText } from '../useFontScale';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;
// At a large text size, this many segments form two rows of two.
const GRID_SEGMENT_COUNT = 4;

interface SegmentedControlProps<Value> {
  /** Names the whole group for screen readers. */
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onChange: (value: Value) => void;
  /** 'tab' switches between views, and 'radio' sets a value. */
  role?: 'radio' | 'tab';
}

export function SegmentedControl<Value extends string | number>({
  label,
  values,
  selectedValue,
  getLabel,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const largeTextStyle =
    values.length === GRID_SEGMENT_COUNT ? styles.gridSegment : styles.largeTextSegment;
  const isTabList = role === 'tab';
  return (
    <View role={isTabList ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.track}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            label={getLabel(value)}
            role={role}
            aria-selected={isTabList ? isSelected : undefined}
            aria-checked={isTabList ? undefined : isSelected}
            hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
            onPress={() => onChange(value)}
            style={[
              styles.segment,
              isLargeText && largeTextStyle,
              isSelected && styles.selectedSegment,
            ]}
          >
            <Text variant="chip" color={isSelected ? 'background' : 'secondaryText'} align="center">
              {getLabel(value)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radii.control + TRACK_PADDING,
    backgroundColor: colors.fill,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget - 2 * TRACK_PADDING,
    minWidth: sizes.touchTarget,
    padding: spacing.xs,
    borderRadius: radii.control,
  },
  largeTextSegment: { paddingHorizontal: spacing.md },
  gridSegment: { minWidth: '40%' },
  selectedSegment: { backgroundColor: colors.text },
}));
