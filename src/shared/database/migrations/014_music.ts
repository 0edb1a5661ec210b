import { buildMediaTriggers } from './buildMediaTriggers';
import { buildSearchIndex } from './buildSearchIndex';

export default [
  // position_sec and rate apply while is_resumable is 1. Tracks with one cover_digest share a file.
  `CREATE TABLE tracks (
    row_id INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    title TEXT NOT NULL,
    artist TEXT,
    album TEXT,
    duration_sec REAL NOT NULL,
    path TEXT NOT NULL,
    cover_path TEXT,
    is_favorite INTEGER NOT NULL DEFAULT 0,
    is_resumable INTEGER NOT NULL,
    position_sec REAL NOT NULL DEFAULT 0,
    rate REAL,
    fingerprint TEXT NOT NULL UNIQUE,
    cover_digest TEXT,
    title_key TEXT NOT NULL,
    artist_key TEXT NOT NULL,
    album_key TEXT NOT NULL,
    file_name_key TEXT NOT NULL,
    search_text TEXT NOT NULL
  ) STRICT`,
  'CREATE INDEX tracks_by_title ON tracks (title_key)',
  'CREATE INDEX tracks_by_artist ON tracks (artist_key, album_key, file_name_key)',
  'CREATE INDEX tracks_by_album ON tracks (album_key, file_name_key)',
  'CREATE INDEX tracks_by_file_name ON tracks (file_name_key)',
  'CREATE INDEX tracks_by_favorite ON tracks (title_key) WHERE is_favorite = 1',
  'CREATE INDEX tracks_by_cover_digest ON tracks (cover_digest)',
  ...buildMediaTriggers('tracks', 'path'),
  ...buildMediaTriggers('tracks', 'cover_path'),
  ...buildSearchIndex('tracks', 'row_id'),
  `CREATE TABLE track_chapters (
    track_id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    chapter_index INTEGER NOT NULL,
    title TEXT NOT NULL,
    start_sec REAL NOT NULL,
    PRIMARY KEY (track_id, chapter_index)
  ) STRICT`,
  `CREATE TABLE music_folders (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL UNIQUE,
    name_key TEXT NOT NULL
  ) STRICT`,
  `CREATE TABLE music_folder_tracks (
    folder_id TEXT NOT NULL REFERENCES music_folders (id) ON DELETE CASCADE,
    track_id TEXT NOT NULL REFERENCES tracks (id) ON DELETE CASCADE,
    PRIMARY KEY (folder_id, track_id)
  ) STRICT`,
  'CREATE INDEX music_folder_tracks_by_track ON music_folder_tracks (track_id)',
  // Not a setting, because every setting is read at start-up and a queue can hold every track.
  `CREATE TABLE playback_queue (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    queue_json TEXT NOT NULL
  ) STRICT`,
];
