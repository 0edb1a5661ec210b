import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslate } from '../../../shared/i18n';
import { Button, Notice, Screen, SummaryPanel, useIsLargeText } from '../../../shared/ui';
import { backupLocales } from '../locales';
import { passphraseFormSchema } from '../model/passphraseForm';
import { BackupPinScreen } from './BackupPinScreen';
import { BackupReadyScreen } from './BackupReadyScreen';
import { PassphraseFields } from './PassphraseFields';
import { useBackupCreation } from './useBackupCreation';

export default function BackupScreen(): ReactNode {
  const t = useTranslate(backupLocales);
  const creation = useBackupCreation();
  // Large text would push the fields off the screen, so the introduction then follows them.
  const isLargeText = useIsLargeText();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(passphraseFormSchema),
    defaultValues: { passphrase: '', confirmation: '' },
  });

  function submitForm(): void {
    handleSubmit(form => creation.submitPassphrase(form.passphrase))();
  }

  if (creation.backup) return <BackupReadyScreen backup={creation.backup} />;
  if (creation.needsPin) return <BackupPinScreen onFinish={creation.finishPinPrompt} />;
  const introduction = (
    <SummaryPanel
      icon="interface-essential-floppy-disk"
      title={t('introTitle')}
      message={t('intro')}
    />
  );
  return (
    <Screen
      title={t('backupTitle')}
      footer={
        <Button label={t('createBackup')} isDisabled={creation.isPending} onPress={submitForm} />
      }
    >
      {creation.failureMessage && <Notice isError message={creation.failureMessage} />}
      {!creation.failureMessage && !isLargeText && introduction}
      <PassphraseFields control={control} onSubmit={submitForm} />
      <Notice message={t('keyWarning')} />
      {isLargeText && introduction}
      {creation.progressDialog}
    </Screen>
  );
}
