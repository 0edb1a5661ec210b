import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { sizes, spacing } from '../../../shared/theme';
import { BlockMeter, Text, Touchable, useFontScale } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import { computeShare, type BudgetEntry } from '../model/budgetEntry';
import { AmountField } from './AmountField';
import { useAmountDraft } from './useAmountDraft';
import type { MonthDrafts } from './useMonthDrafts';

const MIN_CATEGORY_WIDTH = 110;
const MAX_METER_WIDTH = 150;

interface EntryRowProps {
  entry: BudgetEntry;
  drafts: MonthDrafts;
  expenseTotal: number;
  onCategoryPress: () => void;
}

export function EntryRow({
  entry,
  drafts,
  expenseTotal,
  onCategoryPress,
}: EntryRowProps): ReactNode {
  const t = useTranslate(budgetLocales);
  const draft = useAmountDraft(entry, drafts);
  const fontScale = useFontScale();
  const { category, type, amount } = entry;
  const isInvalid = draft.errorMessage !== null;

  return (
    <View style={styles.root}>
      <View style={styles.row}>
        <Touchable
          label={t('categoryActions', { category })}
          onPress={onCategoryPress}
          style={[styles.category, { minWidth: MIN_CATEGORY_WIDTH * fontScale }]}
        >
          <Text variant="rowTitle" color={isInvalid ? 'danger' : 'text'}>
            {category}
          </Text>
          {type === 'out' && (
            <BlockMeter
              fraction={computeShare(amount, expenseTotal)}
              blockCount={16}
              blockHeight={5}
              style={styles.meter}
            />
          )}
        </Touchable>
        {/* The key keeps a recycled row from inheriting the focus. */}
        <AmountField key={entry.id} label={t('amountLabel', { category })} draft={draft} />
      </View>
      {isInvalid && (
        <Text variant="metadata" color="danger" align="right" role="alert" aria-live="polite">
          {draft.errorMessage}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs, paddingVertical: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  category: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  meter: { maxWidth: MAX_METER_WIDTH },
});
