import type { ComponentType, ReactNode } from 'react';
import { PinGate } from '../../../features/unlock-vault';
import { useTranslate } from '../../../shared/i18n';
import { scannerLocales } from '../locales';
import { useDraft } from '../model/scanQueries';

/** A draft that edits a document of Files shows its pages, so it is behind the same PIN. */
export function withDraftGate<Props extends object>(
  Content: ComponentType<Props>,
): ComponentType<Props> {
  return function DraftGate(props: Props): ReactNode {
    const t = useTranslate(scannerLocales);
    const isSavedDocument = Boolean(useDraft().data?.documentId);
    return (
      <PinGate title={t('title')} icon="scanner" isEnabled={isSavedDocument}>
        <Content {...props} />
      </PinGate>
    );
  };
}
