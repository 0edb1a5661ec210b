import type { SqlExecutor } from '../../../shared/database';
import type { ZipEntry } from './zip/zipDirectory';

export function insertBookEntries(
  database: SqlExecutor,
  itemId: string,
  entries: ZipEntry[],
): Promise<void> {
  return database.execute(
    `INSERT INTO book_entries (item_id, name, header_offset, compressed_bytes, size_bytes, method)
     SELECT ?, value ->> 'name', value ->> 'headerOffset', value ->> 'compressedBytes',
       value ->> 'sizeBytes', value ->> 'method' FROM json_each(?)`,
    [itemId, JSON.stringify(entries)],
  );
}

export function findBookEntry(
  database: SqlExecutor,
  itemId: string,
  name: string,
): Promise<ZipEntry | null> {
  return database.queryFirst(
    `SELECT name, header_offset AS headerOffset, compressed_bytes AS compressedBytes,
       size_bytes AS sizeBytes, method FROM book_entries WHERE item_id = ? AND name = ?`,
    [itemId, name],
  );
}
