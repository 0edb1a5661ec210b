import { createDatabase, migrateDatabase, type Database, type SqlExecutor } from '../database';
import type { Services } from '../services';

const METADATA_MIGRATIONS = [
  ['CREATE TABLE metadata (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT'],
];

/** Opens the database of values that belong to this installation and survive a restore. */
export async function openMetadataDatabase({
  fileSystem,
  sqlite,
}: Pick<Services, 'fileSystem' | 'sqlite'>): Promise<Database> {
  await fileSystem.createDirectory(fileSystem.storageDirectory);
  const connection = await sqlite.openFile(`${fileSystem.storageDirectory}/metadata.db`);
  const database = await createDatabase(connection);
  await migrateDatabase(database, METADATA_MIGRATIONS);
  return database;
}

export async function readMetadata(database: SqlExecutor, key: string): Promise<string | null> {
  const row = await database.queryFirst<{ value: string }>(
    'SELECT value FROM metadata WHERE key = ?',
    [key],
  );
  return row?.value ?? null;
}

export function writeMetadata(database: SqlExecutor, key: string, value: string): Promise<void> {
  return database.execute('INSERT OR REPLACE INTO metadata VALUES (?, ?)', [key, value]);
}
