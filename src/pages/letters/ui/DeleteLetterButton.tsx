import type { ReactNode } from 'react';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { useAppNavigation } from '../../../shared/navigation';
import { IconButton, useConfirm } from '../../../shared/ui';
import { lettersLocales } from '../locales';
import { useChangeLetters } from '../model/letterQueries';
import { deleteLetter } from '../model/letterRepository';

interface DeleteLetterButtonProps {
  letterId: string;
  onDeleted?: () => void;
}

/** Deletes the letter after a confirmation, then closes the screen. */
export function DeleteLetterButton({ letterId, onDeleted }: DeleteLetterButtonProps): ReactNode {
  const t = useTranslate(lettersLocales);
  const tCommon = useTranslate(commonLocales);
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { mutate: changeLetters } = useChangeLetters(() => {
    onDeleted?.();
    navigation.goBack();
  });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) changeLetters(transaction => deleteLetter(transaction, letterId));
  }

  return <IconButton icon="trash" label={t('deleteLetter')} onPress={confirmDeletion} />;
}
