import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

/** Statistics side by side. They wrap when they do not fit. */
export function StatisticRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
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
  statistic: { flexGrow: 1, minWidth: 72, maxWidth: '100%' },
});
