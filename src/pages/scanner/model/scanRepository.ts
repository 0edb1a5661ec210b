import isEqual from 'lodash-es/isEqual';
import type { SqlExecutor } from '../../../shared/database';
import { generateId } from '../../../shared/lib';
import { listPages, savePage } from './pageRepository';
import type { PdfOptions, ScanLayout } from './pdf/pdfOptions';
import { getPageEdits, type Scan } from './scan';

async function findScan(
  database: SqlExecutor,
  condition: string,
  parameters: string[],
): Promise<Scan | null> {
  const row = await database.queryFirst<Omit<Scan, 'pages'>>(
    `SELECT id, document_id AS documentId, layout, page_size AS pageSize, quality,
       (SELECT name FROM documents WHERE documents.id = document_id) AS documentName
     FROM scans WHERE ${condition}`,
    parameters,
  );
  return row && { ...row, pages: await listPages(database, row.id) };
}

/** Returns the one scan in progress. */
export function findDraft(database: SqlExecutor): Promise<Scan | null> {
  return findScan(database, 'is_draft = 1', []);
}

export async function getDraft(database: SqlExecutor): Promise<Scan> {
  const draft = await findDraft(database);
  if (draft === null) throw new Error('scans has no row with is_draft = 1');
  return draft;
}

function findSavedScan(database: SqlExecutor, documentId: string): Promise<Scan | null> {
  return findScan(database, 'is_draft = 0 AND document_id = ?', [documentId]);
}

async function insertDraft(transaction: SqlExecutor, draft: Scan): Promise<Scan> {
  await transaction.execute(
    `INSERT INTO scans (id, is_draft, document_id, layout, page_size, quality)
     VALUES (?, 1, ?, ?, ?, ?)`,
    [draft.id, draft.documentId, draft.layout, draft.pageSize, draft.quality],
  );
  for (const page of draft.pages) await savePage(transaction, draft.id, page);
  return draft;
}

export async function findOrCreateDraft(transaction: SqlExecutor): Promise<Scan> {
  return (
    (await findDraft(transaction)) ??
    insertDraft(transaction, {
      id: generateId(),
      documentId: null,
      documentName: null,
      layout: 'document',
      pageSize: null,
      quality: null,
      pages: [],
    })
  );
}

export async function setDraftLayout(transaction: SqlExecutor, layout: ScanLayout): Promise<void> {
  const { id } = await findOrCreateDraft(transaction);
  await transaction.execute('UPDATE scans SET layout = ? WHERE id = ?', [layout, id]);
}

export function discardDraft(database: SqlExecutor): Promise<void> {
  return database.execute('DELETE FROM scans WHERE is_draft = 1');
}

function getScanContent({ layout, pages }: Scan): unknown {
  return { layout, pages: pages.map(page => [page.photoPath, getPageEdits(page)]) };
}

/** Discards the draft if that loses nothing. Returns false if it holds unsaved work. */
export async function discardUnchangedDraft(transaction: SqlExecutor): Promise<boolean> {
  const draft = await findDraft(transaction);
  if (draft && draft.pages.length > 0) {
    const savedScan = draft.documentId ? await findSavedScan(transaction, draft.documentId) : null;
    if (!savedScan || !isEqual(getScanContent(draft), getScanContent(savedScan))) return false;
  }
  await discardDraft(transaction);
  return true;
}

/**
 * Makes a copy of the saved scan of `documentId` the draft, so that the saved one stays whole
 * until the copy is saved. Returns false if the draft holds unsaved work on another scan.
 */
export async function reopenScan(transaction: SqlExecutor, documentId: string): Promise<boolean> {
  const draft = await findDraft(transaction);
  if (draft?.documentId === documentId && draft.pages.length > 0) return true;
  if (!(await discardUnchangedDraft(transaction))) return false;

  const savedScan = await findSavedScan(transaction, documentId);
  if (!savedScan) throw new Error(`documentId ${documentId} has no saved scan`);
  const pages = savedScan.pages.map(page => ({ ...page, id: generateId() }));
  await insertDraft(transaction, { ...savedScan, id: generateId(), pages });
  return true;
}

/** Makes the draft the saved scan of `documentId`, in place of any earlier one. */
export async function markDraftSaved(
  transaction: SqlExecutor,
  documentId: string,
  { layout, pageSize, quality }: PdfOptions,
): Promise<void> {
  await transaction.execute('DELETE FROM scans WHERE is_draft = 0 AND document_id = ?', [
    documentId,
  ]);
  await transaction.execute(
    `UPDATE scans SET is_draft = 0, document_id = ?, layout = ?, page_size = ?, quality = ?
     WHERE is_draft = 1`,
    [documentId, layout, pageSize, quality],
  );
}
