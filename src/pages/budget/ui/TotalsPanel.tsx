import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { Panel, PixelText, Text } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import type { Totals } from '../model/budgetEntry';
import { TypeTotals } from './TypeTotals';
import { useMoneyFormatter } from './useMoneyFormatter';

const BALANCE_FONT_SIZE = 24;

export function TotalsPanel({ totals }: { totals: Totals }): ReactNode {
  const t = useTranslate(budgetLocales);
  const { formatMoney } = useMoneyFormatter();
  return (
    <Panel accessible style={styles.root}>
      <Text variant="sectionLabel" color="secondaryText">
        {t('balance')}
      </Text>
      <PixelText size={BALANCE_FONT_SIZE}>{formatMoney(totals.balance)}</PixelText>
      <TypeTotals totals={totals} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs, marginTop: spacing.sm },
});
