import { useState, type ReactNode } from 'react';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { ActionSheet, Button, MessageState } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import type { EntryType } from '../model/budgetEntry';
import { useCopyMonth } from '../model/budgetQueries';
import type { MonthCopy } from '../model/budgetRepository';
import { parseMonthKey } from '../model/months';

function CopyMonthButton(months: Omit<MonthCopy, 'includesAmounts'>): ReactNode {
  const t = useTranslate(budgetLocales);
  const { formatDate } = useFormatter();
  const { mutate } = useCopyMonth();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const month = formatDate(parseMonthKey(months.sourceMonth), 'month');
  const copyMonth = (includesAmounts: boolean): void => mutate({ ...months, includesAmounts });

  return (
    <>
      <Button label={t('startFrom', { month })} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ActionSheet
          title={t('copyTitle')}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            { icon: 'copy', label: t('copyWithAmounts'), onPress: () => copyMonth(true) },
            { icon: 'bulletlist', label: t('copyCategories'), onPress: () => copyMonth(false) },
          ]}
        />
      )}
    </>
  );
}

interface EmptyMonthProps {
  month: string;
  previousMonth: string | null;
  onAdd: (type: EntryType) => void;
}

export function EmptyMonth({ month, previousMonth, onAdd }: EmptyMonthProps): ReactNode {
  const t = useTranslate(budgetLocales);
  const tCommon = useTranslate(commonLocales);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <MessageState icon="business-products-wallet-money" message={t('empty')}>
      {previousMonth !== null && (
        <CopyMonthButton sourceMonth={previousMonth} targetMonth={month} />
      )}
      <Button
        icon="plus"
        label={tCommon('add')}
        variant={previousMonth === null ? 'primary' : 'secondary'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={tCommon('add')}
          onClose={() => setIsSheetOpen(false)}
          actions={[
            { icon: 'plus', label: t('type.in'), onPress: () => onAdd('in') },
            { icon: 'minus', label: t('type.out'), onPress: () => onAdd('out') },
          ]}
        />
      )}
    </MessageState>
  );
}
