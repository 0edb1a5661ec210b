import { buildMediaTriggers } from './buildMediaTriggers';

export default [
  `CREATE TABLE documents (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    collection TEXT NOT NULL,
    name TEXT NOT NULL,
    extension TEXT NOT NULL,
    search_name TEXT NOT NULL,
    sort_key TEXT NOT NULL,
    path TEXT NOT NULL,
    thumbnail_path TEXT,
    preview_path TEXT,
    size_bytes INTEGER NOT NULL,
    page_count INTEGER,
    last_position TEXT,
    created_at INTEGER NOT NULL
  ) STRICT`,
  'CREATE INDEX documents_by_date ON documents (collection, created_at)',
  'CREATE INDEX documents_by_name ON documents (collection, sort_key)',
  'CREATE INDEX documents_by_size ON documents (collection, size_bytes)',
  ...buildMediaTriggers('documents', 'path'),
  ...buildMediaTriggers('documents', 'thumbnail_path'),
  ...buildMediaTriggers('documents', 'preview_path'),
];
