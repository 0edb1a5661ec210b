import { buildSearchIndex } from './buildSearchIndex';

export default [
  `CREATE TABLE letter_card (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    public_key TEXT NOT NULL,
    label TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE correspondents (
    id TEXT PRIMARY KEY,
    label TEXT NOT NULL,
    public_key TEXT NOT NULL UNIQUE,
    added_at INTEGER NOT NULL,
    is_removed INTEGER NOT NULL DEFAULT 0
  ) STRICT`,
  `CREATE TABLE letters (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    correspondent_id TEXT REFERENCES correspondents (id),
    message_id TEXT,
    direction TEXT NOT NULL,
    state TEXT NOT NULL,
    sent_at INTEGER NOT NULL,
    body TEXT NOT NULL,
    search_text TEXT NOT NULL,
    file_json TEXT
  ) STRICT`,
  'CREATE UNIQUE INDEX letters_by_message ON letters (correspondent_id, direction, message_id)',
  `CREATE INDEX letters_by_date ON letters (direction, state = 'draft', sent_at)`,
  'CREATE INDEX letters_by_state ON letters (state)',
  ...buildSearchIndex('letters', 'row_id', { hasLongText: true }),
];
