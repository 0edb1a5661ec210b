import type { JpegOptions } from '../../../shared/imaging/types';
import { generateId } from '../../../shared/lib';
import type { ImageProcessor } from '../../../shared/services';
import { runWithMediaRollback, type DataStore } from '../../../shared/storage';
import { savePage } from './pageRepository';
import { MAX_PAGE_COUNT } from './pdf/pdfOptions';
import { DEFAULT_FILTER, type ScanPage } from './scan';
import { findDraft, findOrCreateDraft } from './scanRepository';

// A page that fills half of the photo still has as many pixels as the screen shows of it.
const PREVIEW_OPTIONS: JpegOptions = { maxPixelCount: 3_000_000, jpegQuality: 85 };

export class PageLimitError extends Error {}

/** Stores `photoBytes` as the draft's last page, or as the new photo of `replacedPageId`. */
export async function addPhoto(
  imageProcessor: ImageProcessor,
  store: DataStore,
  photoBytes: Uint8Array,
  replacedPageId?: string,
): Promise<ScanPage> {
  const draft = await findDraft(store.database);
  const pageCount = draft?.pages.length ?? 0;
  if (replacedPageId === undefined && pageCount >= MAX_PAGE_COUNT) {
    throw new PageLimitError(`pageCount ${pageCount} has reached MAX_PAGE_COUNT`);
  }

  const analysis = await imageProcessor.analyzePhoto(photoBytes);
  const preview = await imageProcessor.resizeImage(photoBytes, PREVIEW_OPTIONS);
  return runWithMediaRollback(store.media, async media => {
    const page: ScanPage = {
      ...analysis,
      id: replacedPageId ?? generateId(),
      photoPath: await media.writeFile('.photo', photoBytes),
      previewPath: await media.writeFile('.jpg', preview.bytes),
      rotation: 0,
      // The other filters take a card's pale background for paper, and turn it white.
      filter: draft?.layout === 'idCard' ? 'original' : DEFAULT_FILTER,
    };
    await store.database.runTransaction(async transaction => {
      const { id: scanId } = await findOrCreateDraft(transaction);
      await savePage(transaction, scanId, page);
    });
    return page;
  });
}
