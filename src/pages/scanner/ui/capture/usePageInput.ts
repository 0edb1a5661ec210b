import { useState, type ReactNode } from 'react';
import { useFileImport } from '../../../../features/import-files';
import { getErrorMessage, useTranslate } from '../../../../shared/i18n';
import { useAppNavigation, useOpenRoute } from '../../../../shared/navigation';
import { useServices } from '../../../../shared/services';
import { readPickedFile, useStoreMutation } from '../../../../shared/storage';
import { useToast } from '../../../../shared/ui';
import { scannerLocales } from '../../locales';
import { addPhoto, PageLimitError } from '../../model/addPhoto';
import { MAX_PAGE_COUNT } from '../../model/pdf/pdfOptions';
import type { ScanPage } from '../../model/scan';
import { DRAFT_RESOURCE, DRAFT_SCOPE, useDraft } from '../../model/scanQueries';

const MAX_PHOTO_DIMENSION = 4096;
// An uncompressed image of the largest dimension is just below this.
const MAX_PHOTO_BYTES = 70_000_000;

export interface PageInput {
  isRetaking: boolean;
  isImporting: boolean;
  /** Includes photos that are still being processed. */
  pageCount: number;
  /** False while the one photo of a retake is on its way. */
  acceptsPhoto: boolean;
  addCapturedPhoto: (photo: Promise<Uint8Array>) => void;
  importPhotos: () => void;
  openReview: () => void;
  importDialog: ReactNode;
}

/** Adds photos to the draft, or replaces the photo of `retakePageId`, and opens the next screen. */
export function usePageInput(retakePageId: string | undefined): PageInput {
  const t = useTranslate(scannerLocales);
  const { fileSystem, imageProcessor, photoPicker } = useServices();
  const navigation = useAppNavigation();
  const openRoute = useOpenRoute();
  const { showToast } = useToast();
  const storedPageCount = useDraft().data?.pages.length ?? 0;
  const [pendingPhotoCount, setPendingPhotoCount] = useState(0);
  const [firstAddedPageId, setFirstAddedPageId] = useState<string>();
  const isRetaking = retakePageId !== undefined;

  function getLimitMessage(error: unknown): string | undefined {
    return error instanceof PageLimitError ? t('pageLimit', { limit: MAX_PAGE_COUNT }) : undefined;
  }

  function openReview(pageId: string | undefined): void {
    setFirstAddedPageId(undefined);
    navigation.navigate('ScannerReview', { pageId }, { pop: true });
  }

  function openCropIfNeeded(pages: ScanPage[]): void {
    const uncroppedPage = pages.find(page => page.corners === null);
    if (uncroppedPage) openRoute({ name: 'ScannerCrop', params: { pageId: uncroppedPage.id } });
  }

  const capture = useStoreMutation(
    [DRAFT_RESOURCE],
    async (store, photo: Promise<Uint8Array>) =>
      addPhoto(imageProcessor, store, await photo, retakePageId),
    {
      scope: DRAFT_SCOPE,
      onError: error =>
        showToast({ message: getLimitMessage(error) ?? getErrorMessage(error), tone: 'error' }),
    },
  );

  async function addCapturedPhoto(photo: Promise<Uint8Array>): Promise<void> {
    const closing = new AbortController();
    const unsubscribe = navigation.addListener('beforeRemove', () => closing.abort());
    setPendingPhotoCount(count => count + 1);
    const [result] = await Promise.allSettled([capture.mutateAsync(photo), photo]);
    unsubscribe();
    setPendingPhotoCount(count => count - 1);
    if (result.status === 'rejected') return;
    setFirstAddedPageId(pageId => pageId ?? result.value.id);
    if (closing.signal.aborted) return;
    if (isRetaking) openReview(retakePageId);
    openCropIfNeeded([result.value]);
  }

  const { startImport, isImporting, importDialog } = useFileImport({
    resourceNames: [DRAFT_RESOURCE],
    async importFile(store, file) {
      const photoBytes = await readPickedFile(fileSystem, file, MAX_PHOTO_BYTES);
      return addPhoto(imageProcessor, store, photoBytes, retakePageId);
    },
    getFailureReason: getLimitMessage,
    onImported(pages) {
      openReview(pages[0].id);
      openCropIfNeeded(pages);
    },
  });

  const maxCount = isRetaking ? 1 : MAX_PAGE_COUNT;
  return {
    isRetaking,
    isImporting,
    pageCount: isRetaking ? 0 : storedPageCount + pendingPhotoCount,
    acceptsPhoto: !isRetaking || pendingPhotoCount === 0,
    addCapturedPhoto,
    importPhotos: () =>
      startImport(() => photoPicker.pickPhotos({ maxCount, maxDimension: MAX_PHOTO_DIMENSION })),
    openReview: () => openReview(firstAddedPageId),
    importDialog,
  };
}
