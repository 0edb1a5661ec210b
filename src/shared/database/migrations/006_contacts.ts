import { buildSearchIndex } from './buildSearchIndex';

export default [
  `CREATE TABLE contacts (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    phones_json TEXT NOT NULL,
    emails_json TEXT NOT NULL,
    street TEXT NOT NULL,
    city TEXT NOT NULL,
    postal_code TEXT NOT NULL,
    region TEXT NOT NULL,
    country TEXT NOT NULL,
    note TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX contacts_by_name ON contacts (sort_key)',
  ...buildSearchIndex('contacts', 'row_id'),
];
