import upperFirst from 'lodash-es/upperFirst';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { sizes, spacing } from '../../../shared/theme';
import { BlockMeter, Text, Touchable, VirtualList } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import {
  computeShare,
  computeTotals,
  ENTRY_TYPES,
  sumByCategory,
  sumByMonth,
  type BudgetEntry,
  type MonthTotals,
} from '../model/budgetEntry';
import { listYearMonths, parseMonthKey } from '../model/months';
import { SectionHeader } from './SectionHeader';
import { TotalsPanel } from './TotalsPanel';
import { TypeTotals } from './TypeTotals';
import { useMoneyFormatter } from './useMoneyFormatter';
import { YearChart } from './YearChart';

function AmountLine({ title, amountText }: { title: string; amountText: string }): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="rowTitle" style={styles.title}>
        {title}
      </Text>
      <Text align="right" style={styles.amount}>
        {amountText}
      </Text>
    </View>
  );
}

function MonthRow({ totals }: { totals: MonthTotals }): ReactNode {
  const t = useTranslate(budgetLocales);
  const navigation = useAppNavigation();
  const { formatDate } = useFormatter();
  const { formatAmount, formatMoney } = useMoneyFormatter();
  const values = {
    month: formatDate(parseMonthKey(totals.month), 'month'),
    income: formatAmount(totals.in),
    expense: formatAmount(totals.out),
    balance: formatMoney(totals.balance),
  };
  return (
    <Touchable
      label={t('monthSummary', values)}
      onPress={() => navigation.popTo('Budget', { month: totals.month })}
      style={styles.row}
    >
      <AmountLine title={upperFirst(values.month)} amountText={values.balance} />
      <TypeTotals totals={totals} isCompact />
    </Touchable>
  );
}

export function YearContent({
  year,
  entries,
}: {
  year: number;
  entries: BudgetEntry[];
}): ReactNode {
  const t = useTranslate(budgetLocales);
  const { formatAmount } = useMoneyFormatter();
  const totals = computeTotals(entries);
  const months = sumByMonth(entries, listYearMonths(year));
  const usedMonths = months.filter(({ month }) => entries.some(entry => entry.month === month));
  const categories = ENTRY_TYPES.filter(type => totals[type] > 0).flatMap(type =>
    sumByCategory(entries, type).map((total, index) => ({ ...total, type, isFirst: index === 0 })),
  );

  return (
    <VirtualList
      items={categories}
      getKey={({ type, category }) => `${type}:${category}`}
      ListHeaderComponent={
        <>
          <TotalsPanel totals={totals} />
          <YearChart months={months} />
          <SectionHeader title={t('months')} />
          {usedMonths.map(monthTotals => (
            <MonthRow key={monthTotals.month} totals={monthTotals} />
          ))}
        </>
      }
      renderItem={({ type, category, amount, isFirst }) => (
        <>
          {isFirst && <SectionHeader title={t(`section.${type}`)} />}
          <View accessible style={styles.row}>
            <AmountLine title={category} amountText={formatAmount(amount)} />
            <BlockMeter fraction={computeShare(amount, totals[type])} blockHeight={5} />
          </View>
        </>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', gap: 2, minHeight: sizes.row, paddingVertical: spacing.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { maxWidth: '100%' },
  amount: { flexGrow: 1 },
});
