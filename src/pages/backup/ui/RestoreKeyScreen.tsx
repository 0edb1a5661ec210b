import { useState, type ReactNode } from 'react';
import { WrongKeyError } from '../../../shared/crypto';
import { useTranslate } from '../../../shared/i18n';
import { Button, Notice, Screen, SecretField, TextButton } from '../../../shared/ui';
import { backupLocales } from '../locales';
import type { BackupFile } from '../model/backupFormat';
import { BackupFileSummary } from './BackupFileSummary';
import { useFailureMessage } from './useFailureMessage';
import { useRestore } from './useRestore';

interface RestoreKeyScreenProps {
  file: BackupFile;
  onPickFile: () => void;
}

export function RestoreKeyScreen({ file, onPickFile }: RestoreKeyScreenProps): ReactNode {
  const t = useTranslate(backupLocales);
  const [passphrase, setPassphrase] = useState('');
  const { startRestore, isPending, error, clearError, progressDialog } = useRestore();
  const failureMessage = useFailureMessage('restore', error);
  const isKeyWrong = error instanceof WrongKeyError;
  const canSubmit = passphrase !== '' && !isPending;

  function changePassphrase(text: string): void {
    setPassphrase(text);
    if (isKeyWrong) clearError();
  }

  function submitPassphrase(): void {
    if (canSubmit) startRestore({ path: file.path, passphrase });
  }

  return (
    <Screen
      title={t('restoreTitle')}
      footer={<Button label={t('restore')} isDisabled={!canSubmit} onPress={submitPassphrase} />}
    >
      <BackupFileSummary file={file} />
      <SecretField
        label={t('key')}
        autoFocus
        value={passphrase}
        onChangeText={changePassphrase}
        errorMessage={isKeyWrong ? failureMessage : undefined}
        returnKeyType="done"
        onSubmitEditing={submitPassphrase}
      />
      {failureMessage !== undefined && !isKeyWrong && <Notice isError message={failureMessage} />}
      <TextButton label={t('chooseAnotherFile')} isDisabled={isPending} onPress={onPickFile} />
      {progressDialog}
    </Screen>
  );
}
