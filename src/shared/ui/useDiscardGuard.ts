import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { commonLocales, useTranslate } from '../i18n';
import { useConfirm } from './overlays/ConfirmProvider';

/**
 * Asks before a form with unsaved changes is closed. Call the returned function after saving,
 * just before closing the form.
 */
export function useDiscardGuard(hasUnsavedChanges: boolean, onDiscard?: () => void): () => void {
  const t = useTranslate(commonLocales);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const question = {
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
    };
    if (!isSaved.current) {
      if (!(await confirm(question))) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  return function markSaved() {
    isSaved.current = true;
  };
}
