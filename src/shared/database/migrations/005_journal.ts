import { buildSearchIndex } from './buildSearchIndex';

export default [
  `CREATE TABLE journal_entries (
    id INTEGER PRIMARY KEY,
    date TEXT NOT NULL UNIQUE,
    mood INTEGER CHECK (mood BETWEEN 1 AND 5),
    updated_at INTEGER NOT NULL,
    body TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT`,
  ...buildSearchIndex('journal_entries', 'id', { hasLongText: true }),
];
