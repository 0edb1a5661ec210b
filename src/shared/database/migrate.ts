import type { Database, SqlExecutor } from './database';
import { MIGRATIONS } from './migrations';

export const LATEST_SCHEMA_VERSION = MIGRATIONS.length;

/** The data was written by a later release of the app. */
export class NewerSchemaError extends Error {}

export async function getSchemaVersion(database: SqlExecutor): Promise<number> {
  const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
  return row.user_version;
}

/** Applies each of `migrations` that `database` lacks, in one transaction each. */
export async function migrateDatabase(
  database: Database,
  migrations: string[][] = MIGRATIONS,
): Promise<void> {
  const schemaVersion = await getSchemaVersion(database);
  if (schemaVersion > migrations.length) {
    throw new NewerSchemaError(`schemaVersion ${schemaVersion} exceeds ${migrations.length}`);
  }
  for (let version = schemaVersion + 1; version <= migrations.length; version++) {
    await database.runTransaction(async transaction => {
      for (const statement of migrations[version - 1]) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
