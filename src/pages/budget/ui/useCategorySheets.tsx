import { useState, type ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { ActionSheet, NameSheet, useToast } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import {
  getCategoryKey,
  MAX_CATEGORY_LENGTH,
  MAX_MONTH_ENTRY_COUNT,
  type BudgetEntry,
  type EntryType,
} from '../model/budgetEntry';
import {
  useAddCategory,
  useDeleteEntry,
  useRenameCategory,
  useRestoreEntry,
} from '../model/budgetQueries';

interface CategoryNameSheetProps {
  month: string;
  entries: BudgetEntry[];
  type: EntryType;
  /** The row to rename. Without it, the sheet adds a row. */
  entry?: BudgetEntry;
  onClose: () => void;
}

function CategoryNameSheet(props: CategoryNameSheetProps): ReactNode {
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

interface CategoryMenuProps {
  entry: BudgetEntry;
  onRename: () => void;
  onClose: () => void;
}

function CategoryMenu({ entry, onRename, onClose }: CategoryMenuProps): ReactNode {
  const t = useTranslate(budgetLocales);
  const tCommon = useTranslate(commonLocales);
  const { showToast } = useToast();
  const { mutate: restoreEntry } = useRestoreEntry();
  const { mutate: deleteEntry } = useDeleteEntry(deletedEntry =>
    showToast({
      message: t('categoryDeleted', { category: deletedEntry.category }),
      action: { label: tCommon('undo'), onPress: () => restoreEntry(deletedEntry) },
    }),
  );
  const handleDelete = (): void => deleteEntry(entry.id);

  return (
    <ActionSheet
      title={entry.category}
      isUserTitle
      onClose={onClose}
      actions={[
        { icon: 'pencil', label: tCommon('rename'), onPress: onRename },
        { icon: 'trash', label: tCommon('delete'), onPress: handleDelete, isDestructive: true },
      ]}
    />
  );
}

interface CategorySheets {
  openNewCategory: (type: EntryType) => void;
  openCategoryMenu: (entry: BudgetEntry) => void;
  /** The screen must render it. */
  sheets: ReactNode;
}

/** Adds, renames and deletes the categories of `month`, whose rows are `entries`. */
export function useCategorySheets(month: string, entries: BudgetEntry[]): CategorySheets {
  const [menuEntry, setMenuEntry] = useState<BudgetEntry | null>(null);
  const [nameTarget, setNameTarget] = useState<{ type: EntryType; entry?: BudgetEntry } | null>(
    null,
  );

  const sheets = (
    <>
      {menuEntry && (
        <CategoryMenu
          entry={menuEntry}
          onRename={() => setNameTarget({ type: menuEntry.type, entry: menuEntry })}
          onClose={() => setMenuEntry(null)}
        />
      )}
      {nameTarget && (
        <CategoryNameSheet
          {...nameTarget}
          month={month}
          entries={entries}
          onClose={() => setNameTarget(null)}
        />
      )}
    </>
  );

  return {
    openNewCategory: type => setNameTarget({ type }),
    openCategoryMenu: setMenuEntry,
    sheets,
  };
}
