import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { Panel, PixelText, Text } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import { ENTRY_TYPES, type Totals } from '../model/budgetEntry';
import { useMoneyFormatter } from './useMoneyFormatter';

const BALANCE_FONT_SIZE = 24;

export function TotalsPanel({ totals }: { totals: Totals }): ReactNode {
  const t = useTranslate(budgetLocales);
  const { formatAmount, formatMoney } = useMoneyFormatter();
  return (
    <Panel accessible style={styles.root}>
      <Text variant="sectionLabel" color="secondaryText">
        {t('balance')}
      </Text>
      <PixelText size={BALANCE_FONT_SIZE}>{formatMoney(totals.balance)}</PixelText>
      <View style={styles.totals}>
        {ENTRY_TYPES.map(type => (
          <Text key={type} variant="small" color="secondaryText" style={styles.total}>
            {t(`total.${type}`)} <Text variant="small">{formatAmount(totals[type])}</Text>
          </Text>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs },
  totals: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
  total: { flexGrow: 1 },
});
