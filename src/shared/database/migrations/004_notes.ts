import { buildMediaTriggers } from './buildMediaTriggers';
import { buildSearchIndex } from './buildSearchIndex';

export default [
  // The long columns come last, so that reading the others touches no overflow page.
  `CREATE TABLE notes (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    is_pinned INTEGER NOT NULL DEFAULT 0,
    created_at INTEGER NOT NULL,
    updated_at INTEGER NOT NULL,
    title TEXT NOT NULL DEFAULT '',
    plain_text TEXT NOT NULL DEFAULT '',
    search_text TEXT NOT NULL DEFAULT '',
    body_html TEXT NOT NULL DEFAULT ''
  ) STRICT`,
  'CREATE INDEX notes_by_recency ON notes (is_pinned, updated_at)',
  ...buildSearchIndex('notes', 'row_id', { hasLongText: true }),
  `CREATE TABLE note_photos (
    id INTEGER PRIMARY KEY,
    note_id TEXT NOT NULL REFERENCES notes (id) ON DELETE CASCADE,
    path TEXT NOT NULL,
    thumbnail_path TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX note_photos_by_note ON note_photos (note_id)',
  ...buildMediaTriggers('note_photos', 'path'),
  ...buildMediaTriggers('note_photos', 'thumbnail_path'),
];
