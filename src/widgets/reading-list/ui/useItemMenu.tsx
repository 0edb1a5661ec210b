import { useState, type ReactNode } from 'react';
import {
  useDeleteReadingItem,
  useRenameReadingItem,
  type ReadingItem,
} from '../../../entities/reading-item';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { ActionSheet, NameSheet, useConfirm } from '../../../shared/ui';
import { readingListLocales } from '../locales';

interface ItemMenu {
  openMenu: (item: ReadingItem) => void;
  /** Render it anywhere in the screen. */
  menuSheets: ReactNode;
}

export function useItemMenu(): ItemMenu {
  const t = useTranslate(readingListLocales);
  const tCommon = useTranslate(commonLocales);
  const confirm = useConfirm();
  const [menuItem, setMenuItem] = useState<ReadingItem | null>(null);
  const [renamedItem, setRenamedItem] = useState<ReadingItem | null>(null);
  const { mutate: renameItem } = useRenameReadingItem();
  const { mutate: deleteItem } = useDeleteReadingItem();
  const closeNameSheet = (): void => setRenamedItem(null);

  async function confirmDeletion({ id, title }: ReadingItem): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle', { name: title }),
      message: t('deleteMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteItem(id);
  }

  const menuSheets = (
    <>
      {menuItem && (
        <ActionSheet
          title={menuItem.title}
          isUserTitle
          actions={[
            { icon: 'pencil', label: tCommon('rename'), onPress: () => setRenamedItem(menuItem) },
            {
              icon: 'trash',
              label: tCommon('delete'),
              isDestructive: true,
              onPress: () => confirmDeletion(menuItem),
            },
          ]}
          onClose={() => setMenuItem(null)}
        />
      )}
      {renamedItem && (
        <NameSheet
          title={tCommon('rename')}
          initialName={renamedItem.title}
          onSubmit={title =>
            renameItem({ id: renamedItem.id, title }, { onSuccess: closeNameSheet })
          }
          onClose={closeNameSheet}
        />
      )}
    </>
  );
  return { openMenu: setMenuItem, menuSheets };
}
