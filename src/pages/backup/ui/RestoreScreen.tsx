import type { ReactNode } from 'react';
import { useTranslate } from '../../../shared/i18n';
import { Button, LoadingState, MessageState, Screen } from '../../../shared/ui';
import { backupLocales } from '../locales';
import { RestoreKeyScreen } from './RestoreKeyScreen';
import { useBackupPicker } from './useBackupPicker';

export default function RestoreScreen(): ReactNode {
  const t = useTranslate(backupLocales);
  const { file, pickFile, isImporting, failureMessage } = useBackupPicker();

  if (file) return <RestoreKeyScreen key={file.path} file={file} onPickFile={pickFile} />;
  return (
    <Screen title={t('restoreTitle')} layout="fullBleed">
      {isImporting ? (
        <MessageState icon="interface-essential-floppy-disk" message={t('opening')}>
          <LoadingState />
        </MessageState>
      ) : (
        <MessageState
          icon={
            failureMessage ? 'interface-essential-file-error' : 'interface-essential-floppy-disk'
          }
          message={failureMessage ?? t('chooseHint')}
        >
          <Button icon="folder" label={t('chooseFile')} onPress={pickFile} />
        </MessageState>
      )}
    </Screen>
  );
}
