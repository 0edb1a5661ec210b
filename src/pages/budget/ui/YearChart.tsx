import range from 'lodash-es/range';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { createStyleHook, spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import { computeShare, ENTRY_TYPES, type EntryType, type MonthTotals } from '../model/budgetEntry';
import { parseMonthKey } from '../model/months';

const BLOCK_COUNT = 12;
const BLOCK_SIZE = 8;

function BlockColumn({ type, fraction }: { type: EntryType; fraction: number }): ReactNode {
  const styles = useStyles();
  const filledCount = Math.ceil(fraction * BLOCK_COUNT);
  return (
    <View style={styles.column}>
      {range(BLOCK_COUNT).map(index => (
        <View
          key={index}
          style={[styles.block, index < filledCount ? styles[type] : styles.empty]}
        />
      ))}
    </View>
  );
}

/** Each month's income in solid blocks, beside its expenses in outlined ones. */
export function YearChart({ months }: { months: MonthTotals[] }): ReactNode {
  const t = useTranslate(budgetLocales);
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const maxTotal = Math.max(...months.flatMap(totals => [totals.in, totals.out]));

  return (
    <View accessible role="img" aria-label={t('chartSummary')} style={styles.root}>
      <View style={styles.months}>
        {months.map(totals => (
          <View key={totals.month} style={styles.month}>
            <View style={styles.columns}>
              {ENTRY_TYPES.map(type => (
                <BlockColumn
                  key={type}
                  type={type}
                  fraction={computeShare(totals[type], maxTotal)}
                />
              ))}
            </View>
            <Text variant="metadata" color="secondaryText" align="center">
              {formatDate(parseMonthKey(totals.month), 'monthNarrow')}
            </Text>
          </View>
        ))}
      </View>
      <View style={styles.legend}>
        {ENTRY_TYPES.map(type => (
          <View key={type} style={styles.legendItem}>
            <View style={[styles.swatch, styles[type]]} />
            <Text variant="metadata" color="secondaryText">
              {t(`section.${type}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  root: { gap: spacing.sm, paddingTop: spacing.xl },
  months: { flexDirection: 'row', gap: spacing.sm },
  month: { flex: 1, gap: spacing.xs },
  columns: { flexDirection: 'row', gap: 2 },
  column: { flex: 1, flexDirection: 'column-reverse', gap: 2 },
  block: { height: BLOCK_SIZE },
  in: { backgroundColor: colors.text },
  out: { borderWidth: 1, borderColor: colors.text },
  empty: { backgroundColor: colors.fill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: BLOCK_SIZE, height: BLOCK_SIZE },
}));
