import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { DOCUMENTS_RESOURCE } from '../../../../entities/document';
import { useSavedToast } from '../../../../features/import-files';
import { useRequestVault } from '../../../../features/unlock-vault';
import { getErrorMessage, useFormatter, useTranslate } from '../../../../shared/i18n';
import { CancellationError } from '../../../../shared/lib';
import { useAppNavigation, type RouteTarget } from '../../../../shared/navigation';
import { useServices } from '../../../../shared/services';
import { useStoreMutation, type EncryptedStore } from '../../../../shared/storage';
import { useProgressTask, useToast } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { DamagedPageError, PdfTooLargeError } from '../../model/pdf/buildScanPdf';
import { MAX_PDF_BYTES } from '../../model/pdf/pdfOptions';
import { saveScan, saveScanToVault, type SaveRequest } from '../../model/saveScan';
import { DRAFT_SCOPE } from '../../model/scanQueries';
import { writePageImages } from '../../model/writePageImages';
import { isScannerRoute } from '../scannerRoutes';

export interface ScanOutput {
  /** Saves the draft, then returns to the screen from which Scanner was opened. */
  saveToFiles: (request: SaveRequest) => void;
  /** Like `saveToFiles`, after the PIN has been set or entered. */
  saveToVault: (request: SaveRequest) => void;
  shareAsImages: (request: SaveRequest) => void;
  isBusy: boolean;
  progressDialog: ReactNode;
}

export function useScanOutput(): ScanOutput {
  const t = useTranslate(scannerLocales);
  const { formatFileSize } = useFormatter();
  const services = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const requestVault = useRequestVault();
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

  const vaultSave = useStoreMutation(
    [DOCUMENTS_RESOURCE],
    (mainStore, { vault, ...request }: SaveRequest & { vault: EncryptedStore }) =>
      runTask(task => saveScanToVault(services, { mainStore, vault }, request, task)),
    {
      scope: DRAFT_SCOPE,
      onSuccess: (_documentId, { vault }) =>
        queryClient.invalidateQueries({ queryKey: [vault.id, DOCUMENTS_RESOURCE] }),
      onError: reportFailure,
    },
  );
  const isSaving = save.isPending || vaultSave.isPending;

  const share = useStoreMutation(
    [],
    async (store, request: SaveRequest) => {
      const paths = await runTask(task => writePageImages(services, store, request, task));
      await services.sharing.shareFiles(paths);
    },
    { onError: reportFailure },
  );

  function leaveScanner(destination: string, target: RouteTarget): void {
    navigation.pop(navigation.getState().routes.filter(isScannerRoute).length);
    showSavedToast(destination, target);
  }

  function saveToFiles(request: SaveRequest): void {
    if (isSaving) return;
    save.mutate(request, {
      onSuccess: ({ id }) =>
        leaveScanner(t('files'), { name: 'FileViewer', params: { documentId: id } }),
    });
  }

  function saveToVault(request: SaveRequest): void {
    if (isSaving) return;
    const onSuccess = (documentId: string): void =>
      leaveScanner(t('vault'), { name: 'VaultFile', params: { documentId } });
    requestVault(vault => vaultSave.mutate({ ...request, vault }, { onSuccess }));
  }

  const isBusy = isSaving || share.isPending;
  return { saveToFiles, saveToVault, shareAsImages: share.mutate, isBusy, progressDialog };
}
