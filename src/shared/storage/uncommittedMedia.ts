import type { SqlExecutor } from '../database';
import type { DataStore } from './dataStore';

/** Call it before writing the file at `path`, so that a crash leaves no untracked copy. */
export function trackUncommittedMedia(mainDatabase: SqlExecutor, path: string): Promise<void> {
  return mainDatabase.execute('INSERT INTO uncommitted_media VALUES (?)', [path]);
}

/** Call it in the transaction that commits the rows that refer to `paths`. */
export function untrackMedia(mainTransaction: SqlExecutor, paths: string[]): Promise<void> {
  return mainTransaction.execute(
    'DELETE FROM uncommitted_media WHERE path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(paths)],
  );
}

/** Deletes the files of interrupted moves. It must run at launch, before any move starts. */
export async function deleteUncommittedMedia({ database, media }: DataStore): Promise<void> {
  const rows = await database.query<{ path: string }>('SELECT path FROM uncommitted_media');
  if (rows.length === 0) return;
  // Every store's paths are relative to the data directory, so the main store can delete them all.
  const paths = rows.map(row => row.path);
  for (const path of paths) await media.deleteFile(path);
  await untrackMedia(database, paths);
}
