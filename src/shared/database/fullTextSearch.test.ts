import fc from 'fast-check';
import { createTestDevice } from '../../../dev/testing/testDevice';
import { createDatabase } from './database';
import { buildSearchCondition, buildSearchText } from './fullTextSearch';
import { migrateDatabase } from './migrate';
import { buildSearchIndex } from './migrations/buildSearchIndex';

const TEXTS = [
  'Vidéo club',
  'ЁЛКА дома',
  '明天去北京开会',
  '新しいiPhoneケース',
  'salt and pepper',
  'salt pepper',
  '2 * 3',
  'e-mail "Ann"',
  '🥳party',
  '𠮷野家',
  'สวัสดีครับ',
];

async function createIndexedTable() {
  const database = await createDatabase(await createTestDevice().sqlite.openInMemory());
  await migrateDatabase(database, [
    [
      'CREATE TABLE items (id INTEGER PRIMARY KEY, text TEXT, search_text TEXT)',
      ...buildSearchIndex('items', 'id'),
    ],
  ]);
  for (const text of TEXTS) {
    await database.execute('INSERT INTO items VALUES (NULL, ?, ?)', [
      text,
      buildSearchText([text]),
    ]);
  }
  return database;
}

async function searchTexts(database, searchText) {
  const { sql, parameters } = buildSearchCondition('items', searchText);
  const rows = await database.query(`SELECT text FROM items WHERE ${sql} ORDER BY id`, parameters);
  return rows.map(row => row.text);
}

it.each([
  ['video', ['Vidéo club']],
  ['v', ['Vidéo club']],
  ['ел', ['ЁЛКА дома']],
  ['CLU vid', ['Vidéo club']],
  ['елка', ['ЁЛКА дома']],
  ['北京', ['明天去北京开会']],
  ['京', ['明天去北京开会']],
  ['京北', []],
  ['开会 明天', ['明天去北京开会']],
  ['𠮷', ['𠮷野家']],
  ['ดี', ['สวัสดีครับ']],
  ['ดู', []],
  ['ｹｰｽ', ['新しいiPhoneケース']],
  ['iphone', ['新しいiPhoneケース']],
  ['北京 video', []],
  ['salt AND pepper', ['salt and pepper']],
  ['salt OR video', []],
  ['*', ['2 * 3']],
  ['-', ['e-mail "Ann"']],
  ['"', ['e-mail "Ann"']],
  ['e-mail "ann', ['e-mail "Ann"']],
  ['party', ['🥳party']],
  ['🥳', ['🥳party']],
  ['%', []],
  [' ', TEXTS],
])('searches for %s', async (searchText, expected) => {
  expect(await searchTexts(await createIndexedTable(), searchText)).toEqual(expected);
});

it('finds Chinese without scanning the table', async () => {
  const { sql, parameters } = buildSearchCondition('items', '北京开会');
  const database = await createIndexedTable();
  const plan = await database.query(
    `EXPLAIN QUERY PLAN SELECT * FROM items WHERE ${sql}`,
    parameters,
  );
  expect(plan[0].detail).toMatch(/^SEARCH items/);
});

it('accepts any typed text', async () => {
  const database = await createIndexedTable();
  const typedText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  const property = fc.asyncProperty(typedText, async searchText => {
    expect(TEXTS).toEqual(expect.arrayContaining(await searchTexts(database, searchText)));
  });
  await fc.assert(property, { seed: 4, numRuns: 300 });
});

it.each([
  ['deleted', "DELETE FROM items WHERE text LIKE 'salt%'"],
  ['replaced', "UPDATE items SET search_text = 'salt' WHERE text LIKE 'salt%'"],
])('leaves no %s word in the index', async (_change, statement) => {
  const database = await createIndexedTable();
  // A term is stored without the prefix that it shares with the previous term.
  const listBlocks = () =>
    database.query("SELECT id FROM items_search_data WHERE instr(block, CAST('epper' AS BLOB))");
  expect(await listBlocks()).not.toHaveLength(0);
  await database.execute(statement);
  expect(await listBlocks()).toHaveLength(0);
});
