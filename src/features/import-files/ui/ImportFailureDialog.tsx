import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonLocales, useTranslate } from '../../../shared/i18n';
import { DiskFullError, ImageDecodeError } from '../../../shared/services';
import { FileTooLargeError } from '../../../shared/storage';
import { Button, Dialog, Text } from '../../../shared/ui';
import { importFilesLocales } from '../locales';
import { DuplicateFileError, type ImportFailure } from '../model/importFiles';

const MAX_LISTED_FAILURE_COUNT = 100;

interface ImportFailureDialogProps {
  failures: ImportFailure[];
  getFailureReason?: (error: unknown) => string | undefined;
  onClose: () => void;
}

export function ImportFailureDialog({
  failures,
  getFailureReason,
  onClose,
}: ImportFailureDialogProps): ReactNode {
  const t = useTranslate(importFilesLocales);
  const tCommon = useTranslate(commonLocales);
  const unlistedCount = failures.length - MAX_LISTED_FAILURE_COUNT;

  function getGeneralReason(error: unknown): string {
    if (error instanceof DiskFullError) return tCommon('diskFull');
    if (error instanceof DuplicateFileError) return t('duplicate');
    if (error instanceof FileTooLargeError) return t('tooLarge');
    return t(error instanceof ImageDecodeError ? 'damagedImage' : 'unreadable');
  }

  const failureList = (
    <>
      {failures.slice(0, MAX_LISTED_FAILURE_COUNT).map(({ fileName, error }, index) => (
        <View key={index} accessible>
          <Text variant="smallStrong">{fileName}</Text>
          <Text variant="small" color="secondaryText">
            {getFailureReason?.(error) ?? getGeneralReason(error)}
          </Text>
        </View>
      ))}
      {unlistedCount > 0 && (
        <Text variant="small">{t('moreFailures', { count: unlistedCount })}</Text>
      )}
    </>
  );

  return (
    <Dialog
      title={t('failureTitle', { count: failures.length })}
      content={failureList}
      onClose={onClose}
    >
      <Button label={tCommon('ok')} onPress={onClose} />
    </Dialog>
  );
}
