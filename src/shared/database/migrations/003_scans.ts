import { buildMediaTriggers } from './buildMediaTriggers';

export default [
  // A draft with a document_id is an unsaved edit of that document.
  `CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    is_draft INTEGER NOT NULL,
    document_id TEXT REFERENCES documents (id) ON DELETE CASCADE,
    layout TEXT NOT NULL,
    page_size TEXT,
    quality TEXT
  ) STRICT`,
  'CREATE UNIQUE INDEX scans_single_draft ON scans (is_draft) WHERE is_draft = 1',
  'CREATE INDEX scans_by_document ON scans (document_id)',
  `CREATE TABLE scan_pages (
    id TEXT PRIMARY KEY,
    scan_id TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
    position INTEGER NOT NULL,
    photo_path TEXT NOT NULL,
    preview_path TEXT NOT NULL,
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    corners_json TEXT NOT NULL,
    rotation INTEGER NOT NULL,
    filter TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX scan_pages_by_position ON scan_pages (scan_id, position)',
  ...buildMediaTriggers('scan_pages', 'photo_path'),
  ...buildMediaTriggers('scan_pages', 'preview_path'),
];
