import { createTestDevice } from '../../../dev/testing/testDevice';
import { encodeUtf8 } from '../lib';
import { createDatabase, type Database } from './database';
import {
  getSchemaVersion,
  LATEST_SCHEMA_VERSION,
  migrateDatabase,
  NewerSchemaError,
} from './migrate';
import { dumpRows, loadRows } from './rowDump';
import { insertRowPage, InvalidRowPageError, readRowPages, type RowPage } from './rowPages';
import { listTables, rebuildSearchIndexes } from './tableSchema';

const SETTINGS_PAGE = {
  tableName: 'settings',
  columnNames: ['key', 'value_json'],
  rows: [['a', '1']],
};

async function openDatabase(...statements: string[]) {
  const database = await createDatabase(await createTestDevice().sqlite.openInMemory());
  for (const statement of statements) await database.execute(statement);
  return database;
}

async function loadPages(schemaVersion: number, pages: RowPage[]) {
  const database = await openDatabase();
  await loadRows(database, encodeUtf8(JSON.stringify({ schemaVersion, pages })));
  return database;
}

/** Copies through JSON, and returns the row count of each page. */
async function copyRows(source: Database, destination: Database) {
  const tables = await listTables(source);
  const rowCounts: number[] = [];
  for (const table of tables) {
    await readRowPages(source, table, async page => {
      rowCounts.push(page.rows.length);
      await insertRowPage(destination, tables, JSON.parse(JSON.stringify(page)));
    });
  }
  return rowCounts;
}

describe('row pages', () => {
  it.each([
    ['text', `"'); DROP TABLE items; -- 🔑\n`],
    ['a real', 0.1 + 0.2],
    ['a large integer', Number.MAX_SAFE_INTEGER],
    ['a blob', Uint8Array.of(0, 255, 7)],
    ['null', null],
  ])('preserves %s', async (_name, value) => {
    const schema = 'CREATE TABLE items (value ANY) STRICT';
    const [source, destination] = [await openDatabase(schema), await openDatabase(schema)];
    await source.execute('INSERT INTO items VALUES (?)', [value]);
    await copyRows(source, destination);
    expect(await destination.query('SELECT * FROM items')).toEqual([{ value }]);
  });

  it.each([
    '(a INTEGER, b INTEGER)',
    '(a INTEGER PRIMARY KEY, b INTEGER)',
    '(a INTEGER, b INTEGER, PRIMARY KEY (b, a)) WITHOUT ROWID',
  ])('copies a table %s of several pages in order', async definition => {
    const schema = `CREATE TABLE items ${definition}`;
    const destination = await openDatabase(schema);
    const source = await openDatabase(
      schema,
      `WITH RECURSIVE series (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM series WHERE n < 2500)
       INSERT INTO items SELECT n, n % 7 FROM series`,
    );
    expect(await copyRows(source, destination)).toEqual([1000, 1000, 500]);
    const query = "SELECT group_concat(a || ':' || b) AS content FROM items";
    expect(await destination.query(query)).toEqual(await source.query(query));
  });

  it('ends a page early when its rows are large', async () => {
    const schema = 'CREATE TABLE items (value TEXT)';
    const source = await openDatabase(schema);
    await source.execute('INSERT INTO items VALUES (?1), (?1), (?1)', ['x'.repeat(600_000)]);
    expect(await copyRows(source, await openDatabase(schema))).toEqual([2, 1]);
  });

  it('rebuilds a search index in place of copying it', async () => {
    const schema = [
      'CREATE TABLE items (id INTEGER PRIMARY KEY, body TEXT)',
      "CREATE VIRTUAL TABLE items_search USING fts5 (body, content = 'items', content_rowid = 'id')",
    ];
    const source = await openDatabase(...schema, "INSERT INTO items VALUES (4, 'boiler invoice')");
    const destination = await openDatabase(...schema);
    expect(await copyRows(source, destination)).toEqual([1]);
    await rebuildSearchIndexes(destination);
    expect(await destination.query("SELECT rowid FROM items_search('boiler')")).toEqual([
      { rowid: 4 },
    ]);
  });
});

describe("the app's schema", () => {
  let database: Database;

  beforeAll(async () => {
    database = await openDatabase();
    await migrateDatabase(database);
  });

  it('loads a dump whose child rows precede their parents', async () => {
    await database.execute("INSERT INTO scans (id, is_draft, layout) VALUES ('s', 1, 'document')");
    await database.execute(
      "INSERT INTO scan_pages VALUES ('p', 's', 0, 'media/a', 'media/b', 1, 1, '[]', 0, 'color')",
    );
    const dump = await dumpRows(database);
    const destination = await openDatabase();
    await loadRows(destination, dump);
    expect(await dumpRows(destination)).toEqual(dump);
  });

  it('has no virtual table that a restore could not rebuild', async () => {
    const tables = await database.query(
      `SELECT name FROM sqlite_schema WHERE sql LIKE 'CREATE VIRTUAL%'
       AND NOT (name GLOB '*_search' AND sql LIKE '%content_rowid%')`,
    );
    expect(tables).toEqual([]);
  });
});

describe('loadRows', () => {
  it('migrates a dump from an earlier schema version', async () => {
    const database = await loadPages(1, [SETTINGS_PAGE]);
    expect(await getSchemaVersion(database)).toBe(LATEST_SCHEMA_VERSION);
    expect(await database.query('SELECT key FROM settings')).toEqual([{ key: 'a' }]);
  });

  it('rejects a later schema version', async () => {
    await expect(loadPages(LATEST_SCHEMA_VERSION + 1, [])).rejects.toThrow(NewerSchemaError);
  });

  it.each([{ tableName: 'sqlite_schema' }, { columnNames: ['key', 'other'] }, { rows: [['a']] }])(
    'rejects a page with %j',
    async change => {
      await expect(loadPages(1, [{ ...SETTINGS_PAGE, ...change }])).rejects.toThrow(
        InvalidRowPageError,
      );
    },
  );
});
