import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { Text } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import { ENTRY_TYPES, type Totals } from '../model/budgetEntry';
import { useMoneyFormatter } from './useMoneyFormatter';

interface TypeTotalsProps {
  totals: Totals;
  /** For the second line of a list row. */
  isCompact?: boolean;
}

/** The income and the expenses, each kept together with its label. */
export function TypeTotals({ totals, isCompact = false }: TypeTotalsProps): ReactNode {
  const t = useTranslate(budgetLocales);
  const { formatAmount } = useMoneyFormatter();
  const variant = isCompact ? 'metadata' : 'small';
  return (
    <View style={styles.root}>
      {ENTRY_TYPES.map(type => (
        <Text
          key={type}
          variant={variant}
          color="secondaryText"
          style={!isCompact && styles.column}
        >
          {t(`total.${type}`)}{' '}
          <Text variant={variant} color={isCompact ? 'secondaryText' : 'text'}>
            {formatAmount(totals[type])}
          </Text>
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  column: { flexGrow: 1 },
});
