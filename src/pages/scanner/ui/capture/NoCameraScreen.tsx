import type { ReactNode } from 'react';
import { useTranslate } from '../../../../shared/i18n';
import { Button, MessageState, Screen } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import type { PageInput } from './usePageInput';

interface NoCameraScreenProps {
  message: string;
  actionLabel: string;
  onAction: () => void;
  pageInput: PageInput;
}

export function NoCameraScreen({
  message,
  actionLabel,
  onAction,
  pageInput,
}: NoCameraScreenProps): ReactNode {
  const t = useTranslate(scannerLocales);
  const { pageCount, importPhotos, openReview } = pageInput;
  return (
    <Screen title={t('title')} layout="fullBleed">
      <MessageState icon="photography-camera-1" message={message}>
        <Button label={actionLabel} onPress={onAction} />
        <Button variant="secondary" label={t('usePhoto')} onPress={importPhotos} />
        {pageCount > 0 && (
          <Button
            variant="secondary"
            label={t('reviewPages', { count: pageCount })}
            onPress={openReview}
          />
        )}
      </MessageState>
    </Screen>
  );
}
