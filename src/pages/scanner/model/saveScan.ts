import {
  copyScan,
  deleteDocuments,
  saveDocument,
  THUMBNAIL_OPTIONS,
  type StoredDocument,
} from '../../../entities/document';
import { runTransfer, type TransferStores } from '../../../entities/vault';
import { generateId, throwIfCancelled, type TaskContext } from '../../../shared/lib';
import type { Services } from '../../../shared/services';
import { runWithMediaRollback, type DataStore, type MediaStore } from '../../../shared/storage';
import { buildScanPdf } from './pdf/buildScanPdf';
import type { PdfOptions, PdfSourcePage } from './pdf/pdfOptions';
import { getPageEdits, type Scan } from './scan';
import { discardDraft, getDraft, markDraftSaved } from './scanRepository';

export interface SaveRequest {
  name: string;
  options: PdfOptions;
}

type SaveServices = Pick<Services, 'clock' | 'imageProcessor'>;

interface RenderedDraft {
  draft: Scan;
  documentId: string;
  /** Writes the PDF and its thumbnail, and returns the row that refers to them. */
  writeFiles: (media: MediaStore) => Promise<StoredDocument>;
}

export function getSourcePages(media: MediaStore, { pages }: Scan): PdfSourcePage[] {
  return pages.map(page => ({
    ...getPageEdits(page),
    readPhoto: () => media.readFile(page.photoPath),
  }));
}

async function renderDraft(
  { clock, imageProcessor }: SaveServices,
  store: DataStore,
  { name, options }: SaveRequest,
  task: TaskContext,
): Promise<RenderedDraft> {
  const draft = await getDraft(store.database);
  const sourcePages = getSourcePages(store.media, draft);
  const pdf = await buildScanPdf(imageProcessor, sourcePages, options, task);
  const [firstPage] = draft.pages;
  const [thumbnail] = await imageProcessor.renderPages(
    await store.media.readFile(firstPage.previewPath),
    [{ ...getPageEdits(firstPage), ...THUMBNAIL_OPTIONS }],
  );
  const documentId = draft.documentId ?? generateId();
  return {
    draft,
    documentId,
    writeFiles: async media => ({
      id: documentId,
      kind: 'scan',
      name,
      extension: '.pdf',
      path: await media.writeFile('.pdf', pdf.bytes),
      thumbnailPath: await media.writeFile('.jpg', thumbnail.bytes),
      previewPath: null,
      sizeBytes: pdf.bytes.length,
      pageCount: pdf.pageCount,
      lastPosition: null,
      createdAt: clock.getTime(),
    }),
  };
}

/** Turns the draft into a PDF document. After a failure, the draft and any earlier PDF remain. */
export async function saveScan(
  services: SaveServices,
  store: DataStore,
  request: SaveRequest,
  task: TaskContext,
): Promise<StoredDocument> {
  const { writeFiles } = await renderDraft(services, store, request, task);
  return runWithMediaRollback(store.media, async media => {
    const document = await writeFiles(media);
    throwIfCancelled(task.signal);
    await store.database.runTransaction(async transaction => {
      await saveDocument(transaction, document);
      await markDraftSaved(transaction, document.id, request.options);
    });
    return document;
  });
}

/**
 * Like `saveScan`, but moves the original photos into the Vault with the PDF, and deletes the
 * document in Files that the draft edits, if any. Returns the document's id.
 */
export async function saveScanToVault(
  services: SaveServices,
  stores: Omit<TransferStores, 'direction'>,
  request: SaveRequest,
  task: TaskContext,
): Promise<string> {
  const { draft, documentId, writeFiles } = await renderDraft(
    services,
    stores.mainStore,
    request,
    task,
  );
  await runTransfer({ ...stores, direction: 'intoVault' }, task.signal, async context => {
    const insertScan = await copyScan(context.sourceDatabase, draft.id, context.copyFile);
    const document = await writeFiles(context.destinationMedia);
    return async ({ source, destination }) => {
      await saveDocument(destination, document);
      await insertScan(destination);
      await markDraftSaved(destination, documentId, request.options);
      await discardDraft(source);
      await deleteDocuments(source, [documentId]);
    };
  });
  return documentId;
}
