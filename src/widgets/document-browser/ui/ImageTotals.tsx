import type { ReactNode } from 'react';
import { useCollectionTotals } from '../../../entities/document';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { GroupHeader } from '../../../shared/ui';
import { documentBrowserLocales } from '../locales';

export function ImageTotals(): ReactNode {
  const t = useTranslate(documentBrowserLocales);
  const { formatFileSize } = useFormatter();
  const { data: totals } = useCollectionTotals('images');
  const details = totals
    ? [t('imageCount', { count: totals.documentCount }), formatFileSize(totals.sizeBytes)]
    : [];
  return <GroupHeader title={details.join(' · ')} />;
}
