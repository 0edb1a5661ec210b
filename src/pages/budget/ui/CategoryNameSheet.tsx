import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { NameSheet } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import {
  getCategoryKey,
  MAX_CATEGORY_LENGTH,
  MAX_MONTH_ENTRY_COUNT,
  type BudgetEntry,
  type EntryType,
} from '../model/budgetEntry';
import { useAddCategory, useRenameCategory } from '../model/budgetQueries';

interface CategoryNameSheetProps {
  month: string;
  entries: BudgetEntry[];
  type: EntryType;
  /** The row to rename. Without it, the sheet adds a row. */
  entry?: BudgetEntry;
  onClose: () => void;
}

export function CategoryNameSheet(props: CategoryNameSheetProps): ReactNode {
  const { month, entries, type, entry, onClose } = props;
  const t = useTranslate(budgetLocales);
  const tCommon = useTranslate(commonLocales);
  const { mutate: addCategory } = useAddCategory();
  const { mutate: renameCategory } = useRenameCategory();

  function validateName(name: string): string | undefined {
    if (!entry && entries.length >= MAX_MONTH_ENTRY_COUNT) {
      return t('categoryLimit', { limit: MAX_MONTH_ENTRY_COUNT });
    }
    const isDuplicate = entries
      .filter(other => other.type === type && other.id !== entry?.id)
      .some(other => getCategoryKey(other.category) === getCategoryKey(name));
    return isDuplicate ? t('categoryExists') : undefined;
  }

  function saveName(category: string): void {
    if (entry) renameCategory({ id: entry.id, category }, { onSuccess: onClose });
    else addCategory({ month, type, category }, { onSuccess: onClose });
  }

  return (
    <NameSheet
      title={entry ? tCommon('rename') : t(`newCategory.${type}`)}
      initialName={entry?.category}
      maxLength={MAX_CATEGORY_LENGTH}
      validateName={validateName}
      onSubmit={saveName}
      onClose={onClose}
    />
  );
}
