import type { SqlExecutor } from '../../../shared/database';
import { generateId } from '../../../shared/lib';
import type { Bookmark } from './readingItem';

/** Lists in reading order. */
export function listBookmarks(database: SqlExecutor, itemId: string): Promise<Bookmark[]> {
  return database.query(
    `SELECT id, section_index AS sectionIndex, text_offset AS textOffset, progress, excerpt
     FROM reading_bookmarks WHERE item_id = ? ORDER BY section_index, text_offset`,
    [itemId],
  );
}

/** Does nothing if the position already has a bookmark. */
export function addBookmark(
  database: SqlExecutor,
  itemId: string,
  { sectionIndex, textOffset, progress, excerpt }: Omit<Bookmark, 'id'>,
): Promise<void> {
  return database.execute(
    `INSERT INTO reading_bookmarks (id, item_id, section_index, text_offset, progress, excerpt)
     VALUES (?, ?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [generateId(), itemId, sectionIndex, textOffset, progress, excerpt],
  );
}

export function deleteBookmark(database: SqlExecutor, id: string): Promise<void> {
  return database.execute('DELETE FROM reading_bookmarks WHERE id = ?', [id]);
}
