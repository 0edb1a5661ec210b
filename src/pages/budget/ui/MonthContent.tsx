import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { FormList, TextButton } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import { computeTotals, ENTRY_TYPES, type BudgetEntry, type EntryType } from '../model/budgetEntry';
import type { BudgetMonth } from '../model/budgetRepository';
import { EmptyMonth } from './EmptyMonth';
import { EntryRow } from './EntryRow';
import { SectionHeader } from './SectionHeader';
import { TotalsPanel } from './TotalsPanel';
import { useCategorySheets } from './useCategorySheets';
import { useMonthDrafts } from './useMonthDrafts';

type ListItem =
  { kind: 'header' | 'addButton'; type: EntryType } | { kind: 'entry'; entry: BudgetEntry };

interface MonthContentProps extends BudgetMonth {
  month: string;
}

function buildListItems(entries: BudgetEntry[]): ListItem[] {
  return ENTRY_TYPES.flatMap(type => [
    { kind: 'header', type },
    ...entries
      .filter(entry => entry.type === type)
      .map((entry): ListItem => ({ kind: 'entry', entry })),
    { kind: 'addButton', type },
  ]);
}

export function MonthContent({ month, entries, previousMonth }: MonthContentProps): ReactNode {
  const t = useTranslate(budgetLocales);
  const { openNewCategory, openCategoryMenu, sheets } = useCategorySheets(month, entries);
  const drafts = useMonthDrafts(entries);
  const totals = computeTotals(entries);

  function renderItem(item: ListItem): ReactNode {
    switch (item.kind) {
      case 'header':
        return <SectionHeader title={t(`section.${item.type}`)} />;
      case 'entry':
        return (
          <EntryRow
            entry={item.entry}
            drafts={drafts}
            expenseTotal={totals.out}
            onCategoryPress={() => openCategoryMenu(item.entry)}
          />
        );
      case 'addButton':
        return (
          <TextButton
            variant="add"
            label={t('category')}
            accessibilityLabel={t(`addCategory.${item.type}`)}
            onPress={() => openNewCategory(item.type)}
          />
        );
    }
  }

  return (
    <>
      {entries.length === 0 ? (
        <EmptyMonth month={month} previousMonth={previousMonth} onAdd={openNewCategory} />
      ) : (
        <FormList
          items={buildListItems(entries)}
          getKey={item => (item.kind === 'entry' ? item.entry.id : `${item.kind}:${item.type}`)}
          getItemType={item => item.kind}
          ListHeaderComponent={<TotalsPanel totals={totals} />}
          renderItem={renderItem}
        />
      )}
      {sheets}
    </>
  );
}
