import type { RowRange, SqlExecutor } from '../../../shared/database';
import { generateId, normalizeSearchText, splitSearchTerms } from '../../../shared/lib';
import type { SearchResult } from '../../../shared/navigation';
import {
  getReaderRoute,
  type ReadingItem,
  type ReadingKind,
  type ReadingPosition,
} from './readingItem';

const MAX_LABEL_LENGTH = 200;

const SELECT_ITEMS = `SELECT id, format, title, author, site_name AS siteName, excerpt, path,
  cover_path AS coverPath, reading_minutes AS readingMinutes,
  section_index AS sectionIndex, text_offset AS textOffset, progress FROM reading_items`;

export interface ReadingFilter {
  kind: ReadingKind;
  /** Each of its words must occur in the title, author, site name or excerpt. */
  searchText: string;
  itemIds?: string[];
}

function buildWhereClause({ kind, searchText, itemIds }: ReadingFilter): {
  sql: string;
  parameters: string[];
} {
  const terms = splitSearchTerms(searchText);
  const conditions = [
    'kind = ?',
    ...terms.map(() => "instr(search_title || ' ' || search_details, ?)"),
  ];
  const parameters = [kind, ...terms];
  if (itemIds) {
    conditions.push('id IN (SELECT value FROM json_each(?))');
    parameters.push(JSON.stringify(itemIds));
  }
  return { sql: `WHERE ${conditions.join(' AND ')}`, parameters };
}

/** Lists the most recently imported or read item first. */
export function listReadingItems(
  database: SqlExecutor,
  filter: ReadingFilter,
  { limit, offset }: RowRange,
): Promise<ReadingItem[]> {
  const { sql, parameters } = buildWhereClause(filter);
  return database.query(
    `${SELECT_ITEMS} ${sql} ORDER BY used_at DESC, rowid DESC LIMIT ? OFFSET ?`,
    [...parameters, limit, offset],
  );
}

export async function countReadingItems(
  database: SqlExecutor,
  filter: ReadingFilter,
): Promise<number> {
  const { sql, parameters } = buildWhereClause(filter);
  const [{ itemCount }] = await database.query<{ itemCount: number }>(
    `SELECT count(*) AS itemCount FROM reading_items ${sql}`,
    parameters,
  );
  return itemCount;
}

export async function searchReadingItems(
  database: SqlExecutor,
  filter: ReadingFilter,
  limit: number,
): Promise<SearchResult[]> {
  const items = await listReadingItems(database, filter, { limit, offset: 0 });
  return items.map(({ id, title, author, excerpt, format }) => ({
    id,
    title,
    detail: excerpt ?? author ?? format.toUpperCase(),
    target: getReaderRoute(filter.kind, id),
  }));
}

export function findReadingItem(database: SqlExecutor, id: string): Promise<ReadingItem | null> {
  return database.queryFirst(`${SELECT_ITEMS} WHERE id = ?`, [id]);
}

export async function hasFingerprint(
  database: SqlExecutor,
  kind: ReadingKind,
  fingerprint: string,
): Promise<boolean> {
  const sql = 'SELECT 1 FROM reading_items WHERE kind = ? AND fingerprint = ?';
  return (await database.queryFirst(sql, [kind, fingerprint])) !== null;
}

type NewReadingItem = Pick<ReadingItem, 'format' | 'title' | 'path'> &
  Partial<Omit<ReadingItem, 'id' | keyof ReadingPosition>> & {
    fingerprint: string;
    createdAt: number;
  };

/** Returns the new item's id. */
export async function insertReadingItem(
  database: SqlExecutor,
  item: NewReadingItem,
): Promise<string> {
  const id = generateId();
  const title = item.title.slice(0, MAX_LABEL_LENGTH);
  const details = [item.author, item.siteName, item.excerpt].map(
    text => text?.slice(0, MAX_LABEL_LENGTH) ?? null,
  );
  await database.execute(
    `INSERT INTO reading_items (id, kind, format, title, author, site_name, excerpt, search_title,
       search_details, path, cover_path, fingerprint, reading_minutes, created_at, used_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      item.format === 'html' ? 'article' : 'book',
      item.format,
      title,
      ...details,
      normalizeSearchText(title),
      normalizeSearchText(details.join(' ')),
      item.path,
      item.coverPath ?? null,
      item.fingerprint,
      item.readingMinutes ?? null,
      item.createdAt,
      item.createdAt,
    ],
  );
  return id;
}

export function renameReadingItem(database: SqlExecutor, id: string, title: string): Promise<void> {
  return database.execute('UPDATE reading_items SET title = ?, search_title = ? WHERE id = ?', [
    title,
    normalizeSearchText(title),
    id,
  ]);
}

export function saveReadingPosition(
  database: SqlExecutor,
  id: string,
  { sectionIndex, textOffset, progress }: ReadingPosition,
  time: number,
): Promise<void> {
  return database.execute(
    `UPDATE reading_items SET section_index = ?, text_offset = ?, progress = ?, used_at = ?
     WHERE id = ?`,
    [sectionIndex, textOffset, progress, time, id],
  );
}

export function deleteReadingItem(database: SqlExecutor, id: string): Promise<void> {
  return database.execute('DELETE FROM reading_items WHERE id = ?', [id]);
}
