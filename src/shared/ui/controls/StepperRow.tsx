import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonLocales, useTranslate } from '../../i18n';
import { sizes, spacing } from '../../theme';
import { Text } from '../Text';
import { useFontScale, useIsLargeText } from '../useFontScale';
import { IconButton } from './IconButton';

// At the default text size. With less room, the controls move under the title.
const MIN_TITLE_WIDTH = 100;

interface StepperRowProps {
  title: string;
  value: number;
  /** `value` with its unit. */
  valueText: string;
  minimum: number;
  maximum: number;
  step?: number;
  onChange: (value: number) => void;
}

export function StepperRow({
  title,
  value,
  valueText,
  minimum,
  maximum,
  step = 1,
  onChange,
}: StepperRowProps): ReactNode {
  const t = useTranslate(commonLocales);
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.root}>
      <Text
        variant="rowTitle"
        style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * useFontScale() }]}
      >
        {title}
      </Text>
      <View style={[styles.controls, isLargeText && styles.largeTextControls]}>
        <IconButton
          variant="filled"
          icon="minus"
          label={t('decrease', { name: title })}
          isDisabled={value <= minimum}
          onPress={() => onChange(Math.max(minimum, value - step))}
        />
        <Text variant="rowTitle" align="center" aria-live="polite" style={styles.value}>
          {valueText}
        </Text>
        <IconButton
          variant="filled"
          icon="plus"
          label={t('increase', { name: title })}
          isDisabled={value >= maximum}
          onPress={() => onChange(Math.min(maximum, value + step))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    minHeight: sizes.row,
  },
  title: { flexGrow: 1, maxWidth: '100%' },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  largeTextControls: { width: '100%', justifyContent: 'space-between', marginBottom: spacing.md },
  value: { minWidth: 68 },
});
