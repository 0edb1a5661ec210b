import type { ReactNode } from 'react';
import { DamagedFileError, UnknownFormatError } from '../../../shared/crypto';
import { useTranslate } from '../../../shared/i18n';
import { Button, LoadingState, MessageState, Screen } from '../../../shared/ui';
import { backupLocales } from '../locales';
import { RestoreKeyScreen } from './RestoreKeyScreen';
import { useBackupPicker } from './useBackupPicker';
import { useFailureMessage } from './useFailureMessage';

export default function RestoreScreen(): ReactNode {
  const t = useTranslate(backupLocales);
  const { file, pickFile, isImporting, error } = useBackupPicker();
  const failureMessage = useFailureMessage('restore', error);
  // A lack of space or a newer version must not suggest that the backup is damaged.
  const isFileInvalid = error instanceof UnknownFormatError || error instanceof DamagedFileError;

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
            isFileInvalid ? 'interface-essential-file-error' : 'interface-essential-floppy-disk'
          }
          message={failureMessage ?? t('chooseHint')}
        >
          <Button icon="folder" label={t('chooseFile')} onPress={pickFile} />
        </MessageState>
      )}
    </Screen>
  );
}
