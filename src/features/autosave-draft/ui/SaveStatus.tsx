import type { ReactNode } from 'react';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { DiskFullError } from '../../../shared/services';
import { Notice, Text } from '../../../shared/ui';
import { autosaveDraftLocales } from '../locales';
import { DraftTooLongError, MAX_DRAFT_LENGTH } from '../model/draftLength';

interface SaveStatusProps {
  /** Null if nothing has been stored yet. */
  savedAt: number | null;
  hasError: boolean;
}

export function SaveStatus({ savedAt, hasError }: SaveStatusProps): ReactNode {
  const t = useTranslate(autosaveDraftLocales);
  const { formatTimestamp } = useFormatter();
  const savedText =
    savedAt === null ? t('savesWhileTyping') : t('savedAt', { time: formatTimestamp(savedAt) });
  return (
    <Text variant="metadata" color={hasError ? 'danger' : 'secondaryText'}>
      {hasError ? t('notSaved') : savedText}
    </Text>
  );
}

/** For a screen's footer, where it stays in view however far the text has scrolled. */
export function SaveErrorNotice({
  error,
  onRetry,
}: {
  error: Error;
  onRetry: () => void;
}): ReactNode {
  const t = useTranslate(autosaveDraftLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatNumber } = useFormatter();
  if (error instanceof DraftTooLongError) {
    return <Notice isError message={t('tooLong', { limit: formatNumber(MAX_DRAFT_LENGTH) })} />;
  }
  return (
    <Notice
      isError
      message={error instanceof DiskFullError ? tCommon('diskFull') : t('saveFailed')}
      action={{ label: tCommon('tryAgain'), onPress: onRetry }}
    />
  );
}
