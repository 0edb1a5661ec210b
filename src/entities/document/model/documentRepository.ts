import type { RowRange, SqlExecutor } from '../../../shared/database';
import { buildSortKey, normalizeSearchText, splitSearchTerms } from '../../../shared/lib';
import type { DocumentCollection, StoredDocument } from './document';

export const DOCUMENT_ORDERS = ['newest', 'oldest', 'name', 'largest'] as const;

export type DocumentOrder = (typeof DOCUMENT_ORDERS)[number];

export interface DocumentFilter {
  collection: DocumentCollection;
  order: DocumentOrder;
  /** Each of its words must occur in the name or the extension. */
  searchText: string;
}

const ORDER_CLAUSES: Record<DocumentOrder, string> = {
  newest: 'created_at DESC, rowid DESC',
  oldest: 'created_at, rowid',
  name: 'sort_key, rowid',
  largest: 'size_bytes DESC, rowid DESC',
};

const SELECT_DOCUMENTS = `SELECT id, kind, name, extension, path, thumbnail_path AS thumbnailPath,
  preview_path AS previewPath, size_bytes AS sizeBytes, page_count AS pageCount,
  last_position AS lastPosition, created_at AS createdAt FROM documents`;

export function listDocuments(
  database: SqlExecutor,
  { collection, order, searchText }: DocumentFilter,
  { limit, offset }: RowRange,
): Promise<StoredDocument[]> {
  const terms = splitSearchTerms(searchText);
  const termConditions = terms.map(() => 'AND instr(search_name || lower(extension), ?)').join(' ');
  return database.query(
    `${SELECT_DOCUMENTS} WHERE collection = ? ${termConditions}
     ORDER BY ${ORDER_CLAUSES[order]} LIMIT ? OFFSET ?`,
    [collection, ...terms, limit, offset],
  );
}

export interface CollectionTotals {
  documentCount: number;
  sizeBytes: number;
}

export async function getCollectionTotals(
  database: SqlExecutor,
  collection: DocumentCollection,
): Promise<CollectionTotals> {
  const [totals] = await database.query<CollectionTotals>(
    'SELECT count(*) AS documentCount, total(size_bytes) AS sizeBytes FROM documents WHERE collection = ?',
    [collection],
  );
  return totals;
}

export function findDocument(database: SqlExecutor, id: string): Promise<StoredDocument | null> {
  return database.queryFirst(`${SELECT_DOCUMENTS} WHERE id = ?`, [id]);
}

/** Inserts `document`, or replaces the name and content of the document with the same id. */
export function saveDocument(database: SqlExecutor, document: StoredDocument): Promise<void> {
  return database.execute(
    `INSERT INTO documents (id, kind, collection, name, extension, search_name, sort_key, path,
       thumbnail_path, preview_path, size_bytes, page_count, last_position, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, search_name = excluded.search_name,
       sort_key = excluded.sort_key, path = excluded.path, thumbnail_path = excluded.thumbnail_path,
       preview_path = excluded.preview_path, size_bytes = excluded.size_bytes,
       page_count = excluded.page_count, last_position = excluded.last_position`,
    [
      document.id,
      document.kind,
      document.kind === 'image' ? 'images' : 'files',
      document.name,
      document.extension,
      normalizeSearchText(document.name),
      buildSortKey(document.name),
      document.path,
      document.thumbnailPath,
      document.previewPath,
      document.sizeBytes,
      document.pageCount,
      document.lastPosition,
      document.createdAt,
    ],
  );
}

export function renameDocument(database: SqlExecutor, id: string, name: string): Promise<void> {
  return database.execute(
    'UPDATE documents SET name = ?, search_name = ?, sort_key = ? WHERE id = ?',
    [name, normalizeSearchText(name), buildSortKey(name), id],
  );
}

export interface PdfPosition {
  id: string;
  pageNumber: number;
  pageCount: number;
}

export function savePdfPosition(
  database: SqlExecutor,
  { id, pageNumber, pageCount }: PdfPosition,
): Promise<void> {
  return database.execute('UPDATE documents SET last_position = ?, page_count = ? WHERE id = ?', [
    String(pageNumber),
    pageCount,
    id,
  ]);
}

export function deleteDocuments(database: SqlExecutor, ids: string[]): Promise<void> {
  return database.execute('DELETE FROM documents WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);
}
