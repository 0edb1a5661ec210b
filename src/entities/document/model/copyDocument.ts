import type { SqlExecutor } from '../../../shared/database';
import type { SqlRow } from '../../../shared/services';
import { findDocument, saveDocument } from './documentRepository';

/** Copies a media file into the destination store, and returns its path there. */
type CopyFile = (path: string) => Promise<string>;

/** Inserts the rows whose files have been copied. */
export type InsertRows = (destinationTransaction: SqlExecutor) => Promise<void>;

type PageRow = SqlRow & { photo_path: string; preview_path: string };

/** Scanner holds unsaved changes to the document, which deleting the document would discard. */
export class UnsavedScanError extends Error {}

function insertRow(transaction: SqlExecutor, tableName: string, row: SqlRow): Promise<void> {
  const columnNames = Object.keys(row);
  return transaction.execute(
    `INSERT INTO ${tableName} (${columnNames.join()}) VALUES (${columnNames.map(() => '?').join()})`,
    Object.values(row),
  );
}

/** Copies the original photos of the scan `scanId` in `source`. */
export async function copyScan(
  source: SqlExecutor,
  scanId: string,
  copyFile: CopyFile,
): Promise<InsertRows> {
  const [scan] = await source.query<SqlRow>('SELECT * FROM scans WHERE id = ?', [scanId]);
  const pages = await source.query<PageRow>('SELECT * FROM scan_pages WHERE scan_id = ?', [scanId]);
  for (const page of pages) {
    page.photo_path = await copyFile(page.photo_path);
    page.preview_path = await copyFile(page.preview_path);
  }
  return async transaction => {
    await insertRow(transaction, 'scans', scan);
    for (const page of pages) await insertRow(transaction, 'scan_pages', page);
  };
}

/** Copies the content, thumbnail, preview and scan originals of `documentId` in `source`. */
export async function copyDocument(
  source: SqlExecutor,
  documentId: string,
  copyFile: CopyFile,
): Promise<InsertRows> {
  const document = await findDocument(source, documentId);
  if (!document) throw new Error(`documentId ${documentId} does not exist`);
  const scans = await source.query<{ id: string; isDraft: number }>(
    'SELECT id, is_draft AS isDraft FROM scans WHERE document_id = ?',
    [documentId],
  );
  if (scans.some(scan => scan.isDraft)) {
    throw new UnsavedScanError(`documentId ${documentId} has a draft`);
  }

  const path = await copyFile(document.path);
  const thumbnailPath = document.thumbnailPath && (await copyFile(document.thumbnailPath));
  const previewPath = document.previewPath && (await copyFile(document.previewPath));
  const insertScan = scans.length > 0 ? await copyScan(source, scans[0].id, copyFile) : null;
  return async transaction => {
    await saveDocument(transaction, { ...document, path, thumbnailPath, previewPath });
    await insertScan?.(transaction);
  };
}
