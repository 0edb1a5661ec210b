import { buildMediaTriggers } from './buildMediaTriggers';

export default [
  // progress is NULL until the item is first opened. used_at is the last import or reading.
  `CREATE TABLE reading_items (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    format TEXT NOT NULL,
    title TEXT NOT NULL,
    author TEXT,
    site_name TEXT,
    excerpt TEXT,
    search_title TEXT NOT NULL,
    search_details TEXT NOT NULL,
    path TEXT NOT NULL,
    cover_path TEXT,
    fingerprint TEXT NOT NULL,
    reading_minutes INTEGER,
    section_index INTEGER NOT NULL DEFAULT 0,
    text_offset INTEGER NOT NULL DEFAULT 0,
    progress REAL,
    created_at INTEGER NOT NULL,
    used_at INTEGER NOT NULL,
    UNIQUE (kind, fingerprint)
  ) STRICT`,
  'CREATE INDEX reading_items_by_use ON reading_items (kind, used_at)',
  ...buildMediaTriggers('reading_items', 'path'),
  ...buildMediaTriggers('reading_items', 'cover_path'),
  `CREATE TABLE reading_bookmarks (
    id TEXT PRIMARY KEY,
    item_id TEXT NOT NULL REFERENCES reading_items (id) ON DELETE CASCADE,
    section_index INTEGER NOT NULL,
    text_offset INTEGER NOT NULL,
    progress REAL NOT NULL,
    excerpt TEXT NOT NULL,
    UNIQUE (item_id, section_index, text_offset)
  ) STRICT`,
  `CREATE TABLE reading_outlines (
    item_id TEXT PRIMARY KEY REFERENCES reading_items (id) ON DELETE CASCADE,
    outline_json TEXT NOT NULL
  ) STRICT`,
  // An EPUB's ZIP directory, so that opening a chapter does not have to parse it.
  `CREATE TABLE book_entries (
    item_id TEXT NOT NULL REFERENCES reading_items (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    header_offset INTEGER NOT NULL,
    compressed_bytes INTEGER NOT NULL,
    size_bytes INTEGER NOT NULL,
    method INTEGER NOT NULL,
    PRIMARY KEY (item_id, name)
  ) STRICT`,
];
