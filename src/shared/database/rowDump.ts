import { z } from 'zod';
import { decodeUtf8, encodeUtf8 } from '../lib';
import type { Database, SqlExecutor } from './database';
import {
  getSchemaVersion,
  LATEST_SCHEMA_VERSION,
  migrateDatabase,
  NewerSchemaError,
} from './migrate';
import { MIGRATIONS } from './migrations';
import { insertRowPage, readRowPages, rowPageSchema, type RowPage } from './rowPages';
import { listTables, quoteIdentifier, rebuildSearchIndexes } from './tableSchema';

const rowDumpSchema = z.object({
  schemaVersion: z.int().nonnegative(),
  pages: z.array(rowPageSchema),
});

/** Throws `NewerSchemaError` if this release lacks the migrations up to `schemaVersion`. */
export function checkSchemaVersion(schemaVersion: number): void {
  if (schemaVersion > LATEST_SCHEMA_VERSION) {
    throw new NewerSchemaError(`schemaVersion ${schemaVersion} exceeds ${LATEST_SCHEMA_VERSION}`);
  }
}

/**
 * Creates the schema of `schemaVersion` in the new, unmigrated `database`, inserts the pages that
 * `producePages` gives, migrates to the latest version and rebuilds the search indexes.
 */
export async function loadRowPages(
  database: Database,
  schemaVersion: number,
  producePages: (insertPage: (page: RowPage) => Promise<void>) => Promise<void>,
): Promise<void> {
  checkSchemaVersion(schemaVersion);
  await migrateDatabase(database, MIGRATIONS.slice(0, schemaVersion));
  await database.runTransaction(async transaction => {
    // A row may precede the row that it refers to.
    await transaction.execute('PRAGMA defer_foreign_keys = ON');
    const tables = await listTables(transaction);
    // Rows that a migration seeds are in the pages too, unless the user deleted them.
    for (const { name } of tables)
      await transaction.execute(`DELETE FROM ${quoteIdentifier(name)}`);
    await producePages(page => insertRowPage(transaction, tables, page));
  });
  await migrateDatabase(database);
  await database.runTransaction(rebuildSearchIndexes);
}

/** Serializes every ordinary table. Pass a transaction, so that the tables are consistent. */
export async function dumpRows(transaction: SqlExecutor): Promise<Uint8Array> {
  const pages: RowPage[] = [];
  for (const table of await listTables(transaction)) {
    await readRowPages(transaction, table, async page => {
      pages.push(page);
    });
  }
  return encodeUtf8(JSON.stringify({ schemaVersion: await getSchemaVersion(transaction), pages }));
}

/** Loads the output of `dumpRows`, from this release or an earlier one, into an unmigrated database. */
export async function loadRows(database: Database, dump: Uint8Array): Promise<void> {
  const { schemaVersion, pages } = rowDumpSchema.parse(JSON.parse(decodeUtf8(dump)));
  await loadRowPages(database, schemaVersion, async insertPage => {
    for (const page of pages) await insertPage(page);
  });
}
