import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { ActionSheet, useToast } from '../../../shared/ui';
import { budgetLocales } from '../locales';
import type { BudgetEntry } from '../model/budgetEntry';
import { useDeleteEntry, useRestoreEntry } from '../model/budgetQueries';

interface CategoryMenuProps {
  entry: BudgetEntry;
  onRename: () => void;
  onClose: () => void;
}

export function CategoryMenu({ entry, onRename, onClose }: CategoryMenuProps): ReactNode {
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
