import { saveDocument, THUMBNAIL_OPTIONS, type StoredDocument } from '../../../entities/document';
import { generateId, throwIfCancelled, type TaskContext } from '../../../shared/lib';
import type { Services } from '../../../shared/services';
import { runWithMediaRollback, type DataStore, type MediaStore } from '../../../shared/storage';
import { buildScanPdf } from './pdf/buildScanPdf';
import type { PdfOptions, PdfSourcePage } from './pdf/pdfOptions';
import { getPageEdits, type Scan } from './scan';
import { getDraft, markDraftSaved } from './scanRepository';

export interface SaveRequest {
  name: string;
  options: PdfOptions;
}

export function getSourcePages(media: MediaStore, { pages }: Scan): PdfSourcePage[] {
  return pages.map(page => ({
    ...getPageEdits(page),
    readPhoto: () => media.readFile(page.photoPath),
  }));
}

/** Turns the draft into a PDF document. After a failure, the draft and any earlier PDF remain. */
export async function saveScan(
  { clock, imageProcessor }: Pick<Services, 'clock' | 'imageProcessor'>,
  store: DataStore,
  { name, options }: SaveRequest,
  task: TaskContext,
): Promise<StoredDocument> {
  const draft = await getDraft(store.database);
  const sourcePages = getSourcePages(store.media, draft);
  const pdf = await buildScanPdf(imageProcessor, sourcePages, options, task);
  const [firstPage] = draft.pages;
  const [thumbnail] = await imageProcessor.renderPages(
    await store.media.readFile(firstPage.previewPath),
    [{ ...getPageEdits(firstPage), ...THUMBNAIL_OPTIONS }],
  );

  return runWithMediaRollback(store.media, async media => {
    const document: StoredDocument = {
      id: draft.documentId ?? generateId(),
      kind: 'scan',
      name,
      extension: '.pdf',
      path: await media.writeFile('.pdf', pdf.bytes),
      thumbnailPath: await media.writeFile('.jpg', thumbnail.bytes),
      sizeBytes: pdf.bytes.length,
      pageCount: pdf.pageCount,
      lastPosition: null,
      createdAt: clock.getTime(),
    };
    throwIfCancelled(task.signal);
    await store.database.runTransaction(async transaction => {
      await saveDocument(transaction, document);
      await markDraftSaved(transaction, document.id, options);
    });
    return document;
  });
}
