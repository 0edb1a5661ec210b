import type { ReactNode } from 'react';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { useServices } from '../../../../shared/services';
import { useStoreQuery } from '../../../../shared/storage';
import { Text } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { estimatePdfBytes } from '../../model/pdf/estimatePdfBytes';
import type { PdfOptions } from '../../model/pdf/pdfOptions';
import { getSourcePages } from '../../model/saveScan';
import type { Scan } from '../../model/scan';

// Switching back to a quality shows its estimate without rendering the sample pages again.
const ESTIMATE_CACHE_MS = 30_000;

export function SizeEstimate({ draft, options }: { draft: Scan; options: PdfOptions }): ReactNode {
  const t = useTranslate(scannerLocales);
  const { formatFileSize } = useFormatter();
  const { imageProcessor } = useServices();
  const { data: sizeBytes } = useStoreQuery(
    ['pdfSizeEstimate', draft.pages, options],
    ({ media }) => estimatePdfBytes(imageProcessor, getSourcePages(media, draft), options),
    { gcTime: ESTIMATE_CACHE_MS },
  );
  return (
    <Text variant="metadata" color="secondaryText" aria-live="polite">
      {t('pageCount', { count: draft.pages.length })}
      {sizeBytes !== undefined && ` · ${t('aboutSize', { size: formatFileSize(sizeBytes) })}`}
    </Text>
  );
}
