import type { ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import { useAppNavigation } from '../../../../shared/navigation';
import { Button, useToast } from '../../../../shared/ui';
import { lettersLocales } from '../../locales';
import { MAX_BODY_LENGTH, type Correspondent, type LetterDraft } from '../../model/letter';
import { shareDraft } from '../../model/shareLetter';
import { useLettersMutation } from '../useLettersMutation';

interface SealButtonProps {
  draft: LetterDraft;
  recipient: Correspondent | undefined;
  onSealed: () => void;
}

export function SealButton({ draft, recipient, onSealed }: SealButtonProps): ReactNode {
  const t = useTranslate(lettersLocales);
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const sealing = useLettersMutation(
    (context, person: Correspondent) => shareDraft(context, person, draft),
    isShared => {
      if (!isShared) return;
      onSealed();
      showToast({ message: t('sealed') });
      navigation.goBack();
    },
  );

  function sealDraft(): void {
    if (recipient) sealing.mutate(recipient);
    else showToast({ message: t('recipientRequired'), tone: 'info' });
  }

  const isBodyValid = draft.body.trim() !== '' && draft.body.length <= MAX_BODY_LENGTH;
  return (
    <Button
      icon="lock"
      label={t('sealAndShare')}
      isDisabled={!isBodyValid || sealing.isPending}
      onPress={sealDraft}
    />
  );
}
