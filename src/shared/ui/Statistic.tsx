import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';
import { useIsLargeText } from './useFontScale';

/** Statistics side by side. They wrap when they do not fit. */
export function StatisticRow({ children }: PropsWithChildren): ReactNode {
  const isLargeText = useIsLargeText();
  return <View style={[styles.row, isLargeText && styles.largeTextRow]}>{children}</View>;
}

export function Statistic({ value, label }: { value: string; label: string }): ReactNode {
  return (
    <View accessible aria-label={`${value} ${label}`} style={styles.statistic}>
      <Text variant="heading">{value}</Text>
      <Text variant="metadata" color="secondaryText">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  largeTextRow: { columnGap: spacing.xxl },
  statistic: { flexGrow: 1, minWidth: 72, maxWidth: '100%' },
});
