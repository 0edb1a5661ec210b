import type { ReactNode } from 'react';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { useServices } from '../../../../shared/services';
import { useStoreQuery } from '../../../../shared/storage';
import { scannerLocales } from '../../locales';
import { estimatePdfBytes } from '../../model/pdf/estimatePdfBytes';
import type { PdfOptions } from '../../model/pdf/pdfOptions';
import { getSourcePages } from '../../model/saveScan';
import type { Scan } from '../../model/scan';

// Switching back to a quality shows its estimate without rendering the sample pages again.
const ESTIMATE_CACHE_MS = 30_000;

/** Continues a line of text. Unmounting it cancels the estimate. */
export function SizeEstimate({ draft, options }: { draft: Scan; options: PdfOptions }): ReactNode {
  const t = useTranslate(scannerLocales);
  const { formatFileSize } = useFormatter();
  const { imageProcessor } = useServices();
  const { data: sizeBytes } = useStoreQuery(
    ['pdfSizeEstimate', draft.pages, options],
    ({ media }, { signal }) =>
      estimatePdfBytes(imageProcessor, getSourcePages(media, draft), options, signal),
    { gcTime: ESTIMATE_CACHE_MS },
  );
  return sizeBytes !== undefined && ` · ${t('aboutSize', { size: formatFileSize(sizeBytes) })}`;
}
