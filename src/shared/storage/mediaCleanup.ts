import type { DataStore, MediaStore } from './dataStore';

/** Deletes the files whose rows are gone. After an interruption, the next call deletes the rest. */
export async function deleteObsoleteMedia({ database, media }: DataStore): Promise<void> {
  const rows = await database.query<{ path: string }>('SELECT DISTINCT path FROM obsolete_media');
  if (rows.length === 0) return;
  const paths = rows.map(row => row.path);
  for (const path of paths) await media.deleteFile(path);
  await database.execute(
    'DELETE FROM obsolete_media WHERE path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(paths)],
  );
}

/**
 * Runs `operation`, and deletes the files that it wrote through its argument if it rejects.
 * Committing the rows that refer to those files must be the last step of `operation`.
 */
export async function runWithMediaRollback<Result>(
  media: MediaStore,
  operation: (trackedMedia: MediaStore) => Promise<Result>,
): Promise<Result> {
  const writtenPaths: string[] = [];
  try {
    return await operation({
      ...media,
      async writeFile(extension, bytes) {
        const path = await media.writeFile(extension, bytes);
        writtenPaths.push(path);
        return path;
      },
      async importFile(extension, copyTo) {
        const file = await media.importFile(extension, copyTo);
        writtenPaths.push(file.path);
        return file;
      },
    });
  } catch (error) {
    for (const path of writtenPaths) await media.deleteFile(path);
    throw error;
  }
}
