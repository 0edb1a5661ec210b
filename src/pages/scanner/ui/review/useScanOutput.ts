import type { ReactNode } from 'react';
import { DOCUMENTS_RESOURCE } from '../../../../entities/document';
import { useSavedToast } from '../../../../features/import-files';
import { getErrorMessage, useFormatter, useTranslate } from '../../../../shared/i18n';
import { CancellationError } from '../../../../shared/lib';
import { useAppNavigation } from '../../../../shared/navigation';
import { useServices } from '../../../../shared/services';
import { useStoreMutation } from '../../../../shared/storage';
import { useProgressTask, useToast } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { DamagedPageError, PdfTooLargeError } from '../../model/pdf/buildScanPdf';
import { MAX_PDF_BYTES } from '../../model/pdf/pdfOptions';
import { saveScan, type SaveRequest } from '../../model/saveScan';
import { DRAFT_SCOPE } from '../../model/scanQueries';
import { writePageImages } from '../../model/writePageImages';
import { isScannerRoute } from '../scannerRoutes';

export interface ScanOutput {
  /** Saves the draft, then returns to the screen from which Scanner was opened. */
  saveToFiles: (request: SaveRequest) => void;
  shareAsImages: (request: SaveRequest) => void;
  progressDialog: ReactNode;
}

export function useScanOutput(): ScanOutput {
  const t = useTranslate(scannerLocales);
  const { formatFileSize } = useFormatter();
  const services = useServices();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const showSavedToast = useSavedToast();
  const { runTask, progressDialog } = useProgressTask(t('preparingPages'));

  function getFailureMessage(error: Error): string {
    if (error instanceof DamagedPageError) return t('pageDamaged', { number: error.pageNumber });
    if (error instanceof PdfTooLargeError) {
      return t('pdfTooLarge', { number: error.pageNumber, limit: formatFileSize(MAX_PDF_BYTES) });
    }
    return getErrorMessage(error);
  }

  function reportFailure(error: Error): void {
    if (error instanceof CancellationError) return;
    showToast({ message: getFailureMessage(error), tone: 'error' });
  }

  const save = useStoreMutation(
    [DOCUMENTS_RESOURCE],
    (store, request: SaveRequest) => runTask(task => saveScan(services, store, request, task)),
    { scope: DRAFT_SCOPE, onError: reportFailure },
  );

  const share = useStoreMutation(
    [],
    async (store, request: SaveRequest) => {
      const paths = await runTask(task => writePageImages(services, store, request, task));
      await services.sharing.shareFiles(paths);
    },
    { onError: reportFailure },
  );

  function saveToFiles(request: SaveRequest): void {
    if (save.isPending) return;
    save.mutate(request, {
      onSuccess({ id }) {
        navigation.pop(navigation.getState().routes.filter(isScannerRoute).length);
        showSavedToast(t('files'), { name: 'FileViewer', params: { documentId: id } });
      },
    });
  }

  return { saveToFiles, shareAsImages: share.mutate, progressDialog };
}
