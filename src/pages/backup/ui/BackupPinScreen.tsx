import type { ReactNode } from 'react';
import { PinPromptScreen } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import { TextButton, useConfirm } from '../../../shared/ui';
import { backupLocales } from '../locales';

interface BackupPinScreenProps {
  onFinish: (outcome: 'verified' | 'skipped') => void;
}

export function BackupPinScreen({ onFinish }: BackupPinScreenProps): ReactNode {
  const t = useTranslate(backupLocales);
  const confirm = useConfirm();

  async function skipPin(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('skipPinTitle'),
      message: t('skipPinMessage'),
      confirmLabel: t('leaveOut'),
    });
    if (isConfirmed) onFinish('skipped');
  }

  return (
    <PinPromptScreen
      title={t('backupTitle')}
      onVerified={() => onFinish('verified')}
      footer={<TextButton label={t('skipPin')} onPress={skipPin} />}
    />
  );
}
