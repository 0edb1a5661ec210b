import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { Section, TextButton } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import { computeTotals, ENTRY_TYPES, type EntryType } from '../model/budgetEntry';
import type { BudgetMonth } from '../model/budgetRepository';
import { EmptyMonth } from './EmptyMonth';
import { EntryRow } from './EntryRow';
import { TotalsPanel } from './TotalsPanel';
import { useCategorySheets } from './useCategorySheets';

interface MonthContentProps extends BudgetMonth {
  month: string;
}

export function MonthContent({ month, entries, previousMonth }: MonthContentProps): ReactNode {
  const t = useTranslate(budgetLocales);
  const { openNewCategory, openCategoryMenu, sheets } = useCategorySheets(month, entries);
  const totals = computeTotals(entries);

  function renderSection(type: EntryType): ReactNode {
    return (
      <Section key={type} title={t(`section.${type}`)}>
        {entries
          .filter(entry => entry.type === type)
          .map(entry => (
            <EntryRow
              key={entry.id}
              entry={entry}
              expenseTotal={totals.out}
              onCategoryPress={() => openCategoryMenu(entry)}
            />
          ))}
        <TextButton
          variant="add"
          label={t('category')}
          accessibilityLabel={t(`addCategory.${type}`)}
          onPress={() => openNewCategory(type)}
        />
      </Section>
    );
  }

  return (
    <>
      {entries.length === 0 ? (
        <EmptyMonth month={month} previousMonth={previousMonth} onAdd={openNewCategory} />
      ) : (
        <>
          <TotalsPanel totals={totals} />
          {ENTRY_TYPES.map(renderSection)}
        </>
      )}
      {sheets}
    </>
  );
}
