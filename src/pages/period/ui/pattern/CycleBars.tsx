import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { parseLocalDate } from '../../../../shared/lib';
import { spacing } from '../../../../shared/theme';
import { BlockMeter, Text } from '../../../../shared/ui';
import { periodLocales } from '../../locales';
import type { Cycle } from '../../model/cycles';

/** One bar for each cycle, newest first, with a block for each day and its period filled. */
export function CycleBars({ cycles }: { cycles: Cycle[] }): ReactNode {
  const t = useTranslate(periodLocales);
  const { formatDate } = useFormatter();
  const maxLengthDays = Math.max(...cycles.map(({ lengthDays }) => lengthDays));
  return [...cycles].reverse().map(({ startDate, lengthDays, periodDays }) => (
    <View key={startDate} accessible style={styles.row}>
      <View style={styles.labels}>
        <Text variant="chip">{formatDate(parseLocalDate(startDate), 'dayMonthYear')}</Text>
        <Text variant="metadata" color="secondaryText">
          {t('dayCount', { count: lengthDays })}
        </Text>
      </View>
      <BlockMeter
        fraction={periodDays / lengthDays}
        blockCount={lengthDays}
        style={[styles.bar, { width: `${(100 * lengthDays) / maxLengthDays}%` }]}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  bar: { gap: 1 },
});
