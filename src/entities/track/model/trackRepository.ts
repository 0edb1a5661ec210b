import { buildSearchText, type SqlExecutor } from '../../../shared/database';
import { buildSortKey, generateId } from '../../../shared/lib';
import type { SqlValue } from '../../../shared/services';
import type { AudioTags, Chapter, Track } from './track';

// The last code point, so that a track without the tag sorts after all others.
const MISSING_TAG_KEY = '\u{10ffff}';

interface TrackRow extends Omit<Track, 'isFavorite' | 'isResumable'> {
  isFavorite: number;
  isResumable: number;
}

interface NewTrack extends AudioTags, Pick<Track, 'path'> {
  /** For a directory import, the path relative to that directory. */
  fileName: string;
  fingerprint: string;
  cover: { path: string; digest: string } | null;
}

/** `clauses` is the SQL that follows `FROM tracks`. */
export async function queryTracks(
  database: SqlExecutor,
  clauses: string,
  parameters: SqlValue[],
): Promise<Track[]> {
  const rows = await database.query<TrackRow>(
    `SELECT id, title, artist, album, duration_sec AS durationSec, path, cover_path AS coverPath,
      is_favorite AS isFavorite, is_resumable AS isResumable, position_sec AS positionSec, rate
    FROM tracks ${clauses}`,
    parameters,
  );
  return rows.map(row => ({
    ...row,
    isFavorite: row.isFavorite === 1,
    isResumable: row.isResumable === 1,
  }));
}

export async function getTrack(database: SqlExecutor, id: string): Promise<Track | null> {
  return (await queryTracks(database, 'WHERE id = ?', [id])).at(0) ?? null;
}

export async function findTrackId(
  database: SqlExecutor,
  fingerprint: string,
): Promise<string | null> {
  const row = await database.queryFirst<{ id: string }>(
    'SELECT id FROM tracks WHERE fingerprint = ?',
    [fingerprint],
  );
  return row?.id ?? null;
}

export async function findCoverPath(database: SqlExecutor, digest: string): Promise<string | null> {
  const row = await database.queryFirst<{ path: string }>(
    'SELECT cover_path AS path FROM tracks WHERE cover_digest = ? LIMIT 1',
    [digest],
  );
  return row?.path ?? null;
}

export function listChapters(database: SqlExecutor, trackId: string): Promise<Chapter[]> {
  return database.query(
    'SELECT title, start_sec AS startSec FROM track_chapters WHERE track_id = ? ORDER BY start_sec',
    [trackId],
  );
}

function buildTrackSearchText({
  title,
  artist,
  album,
}: Pick<Track, 'title' | 'artist' | 'album'>): string {
  return buildSearchText([title, artist ?? '', album ?? '']);
}

function buildAlbumKey({ album, discNumber, trackNumber }: AudioTags): string {
  if (album === null) return MISSING_TAG_KEY;
  // A tab sorts before a space, which keeps the discs of "Live" apart from the album "Live 2".
  return buildSortKey([album, discNumber ?? 1, trackNumber ?? 0].join('\t'));
}

/** Returns the new track's id. */
export async function insertTrack(transaction: SqlExecutor, track: NewTrack): Promise<string> {
  const id = generateId();
  await transaction.execute(
    `INSERT INTO tracks (id, title, artist, album, duration_sec, path, cover_path, cover_digest,
      is_resumable, fingerprint, title_key, artist_key, album_key, file_name_key, search_text)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      track.title,
      track.artist,
      track.album,
      track.durationSec,
      track.path,
      track.cover?.path ?? null,
      track.cover?.digest ?? null,
      Number(track.isResumable),
      track.fingerprint,
      buildSortKey(track.title),
      track.artist === null ? MISSING_TAG_KEY : buildSortKey(track.artist),
      buildAlbumKey(track),
      buildSortKey(track.fileName),
      buildTrackSearchText(track),
    ],
  );
  await transaction.execute(
    `INSERT INTO track_chapters
    SELECT ?, key, value ->> 'title', value ->> 'startSec' FROM json_each(?)`,
    [id, JSON.stringify(track.chapters)],
  );
  return id;
}

/** Stores the fields that the user can change: `title`, `isFavorite` and `isResumable`. */
export function updateTrack(database: SqlExecutor, track: Track): Promise<void> {
  return database.execute(
    `UPDATE tracks SET title = ?, title_key = ?, search_text = ?, is_favorite = ?, is_resumable = ?
    WHERE id = ?`,
    [
      track.title,
      buildSortKey(track.title),
      buildTrackSearchText(track),
      Number(track.isFavorite),
      Number(track.isResumable),
      track.id,
    ],
  );
}

export function saveTrackProgress(
  database: SqlExecutor,
  id: string,
  positionSec: number,
  rate: number,
): Promise<void> {
  return database.execute('UPDATE tracks SET position_sec = ?, rate = ? WHERE id = ?', [
    positionSec,
    rate,
    id,
  ]);
}

export function deleteTrack(database: SqlExecutor, id: string): Promise<void> {
  return database.execute('DELETE FROM tracks WHERE id = ?', [id]);
}
