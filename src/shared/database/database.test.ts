import { createTestDevice } from '../../../dev/testing/testDevice';
import { createDatabase } from './database';
import { getSchemaVersion, migrateDatabase, NewerSchemaError } from './migrate';

const CREATE_ITEMS = ['CREATE TABLE items (name TEXT)'];

async function openDatabase() {
  const database = await createDatabase(await createTestDevice().sqlite.openInMemory());
  await migrateDatabase(database, [CREATE_ITEMS]);
  return database;
}

async function insertThenFail(transaction) {
  await transaction.execute("INSERT INTO items VALUES ('rolled back')");
  throw new Error('operation failed');
}

it('rolls back a transaction that rejects', async () => {
  const database = await openDatabase();
  await expect(database.runTransaction(insertThenFail)).rejects.toThrow('operation failed');
  expect(await database.query('SELECT name FROM items')).toEqual([]);
});

it('keeps a concurrent write out of a failing transaction', async () => {
  const database = await openDatabase();
  await Promise.allSettled([
    database.runTransaction(insertThenFail),
    database.execute("INSERT INTO items VALUES ('kept')"),
  ]);
  expect(await database.query('SELECT name FROM items')).toEqual([{ name: 'kept' }]);
});

it('keeps the schema version when a migration fails', async () => {
  const database = await openDatabase();
  const failingMigration = ['CREATE TABLE tags (name TEXT)', 'NOT SQL'];
  await expect(migrateDatabase(database, [CREATE_ITEMS, failingMigration])).rejects.toThrow();
  expect(await getSchemaVersion(database)).toBe(1);
});

it('refuses a database from a later release', async () => {
  await expect(migrateDatabase(await openDatabase(), [])).rejects.toThrow(NewerSchemaError);
});
