import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useConfirm, type SheetAction } from '../../../shared/ui';
import { musicLocales } from '../locales';

/** Returns a function that builds a menu's Delete action, which first confirms with `message`. */
export function useDeleteAction(
  message: string,
  deleteRecord: (id: string) => void,
): (id: string, name: string) => SheetAction {
  const t = useTranslate(musicLocales);
  const label = useTranslate(commonLocales)('delete');
  const confirm = useConfirm();
  return (id, name) => ({
    icon: 'trash',
    label,
    isDestructive: true,
    async onPress() {
      const title = t('deleteTitle', { name });
      if (await confirm({ title, message, confirmLabel: label, isDestructive: true }))
        deleteRecord(id);
    },
  });
}
