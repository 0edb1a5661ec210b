import {
  buildSearchCondition,
  type RowRange,
  type SearchCondition,
  type SqlExecutor,
} from '../../../shared/database';
import { formatDuration } from '../../../shared/lib';
import type { SearchResult } from '../../../shared/navigation';
import type { Track, TrackFilter, TrackSortOrder } from './track';
import { queryTracks } from './trackRepository';

// Each matches an index, so the first page costs the same at any track count.
const ORDER_CLAUSES: Record<TrackSortOrder, string> = {
  title: 'ORDER BY title_key, row_id',
  artist: 'ORDER BY artist_key, album_key, file_name_key, row_id',
  album: 'ORDER BY album_key, file_name_key, row_id',
  fileName: 'ORDER BY file_name_key, row_id',
  newest: 'ORDER BY row_id DESC',
};

function buildWhereClause({
  searchText,
  isFavorite,
  folderId,
  trackIds,
}: TrackFilter): SearchCondition {
  const conditions: SearchCondition[] = [];
  if (searchText) conditions.push(buildSearchCondition('tracks', searchText));
  if (isFavorite) conditions.push({ sql: 'is_favorite = 1', parameters: [] });
  if (folderId !== undefined) {
    conditions.push({
      sql: 'id IN (SELECT track_id FROM music_folder_tracks WHERE folder_id = ?)',
      parameters: [folderId],
    });
  }
  if (trackIds) {
    conditions.push({
      sql: 'id IN (SELECT value FROM json_each(?))',
      parameters: [JSON.stringify(trackIds)],
    });
  }
  return {
    // SQLite counts a table without visiting its rows only if there is no WHERE clause.
    sql: conditions.length === 0 ? '' : `WHERE ${conditions.map(({ sql }) => sql).join(' AND ')}`,
    parameters: conditions.flatMap(({ parameters }) => parameters),
  };
}

export function listTracks(
  database: SqlExecutor,
  filter: TrackFilter,
  sortOrder: TrackSortOrder,
  { limit, offset }: RowRange,
): Promise<Track[]> {
  const { sql, parameters } = buildWhereClause(filter);
  return queryTracks(database, `${sql} ${ORDER_CLAUSES[sortOrder]} LIMIT ? OFFSET ?`, [
    ...parameters,
    limit,
    offset,
  ]);
}

export async function listTrackIds(
  database: SqlExecutor,
  filter: TrackFilter,
  sortOrder: TrackSortOrder,
): Promise<string[]> {
  const { sql, parameters } = buildWhereClause(filter);
  const rows = await database.query<{ id: string }>(
    `SELECT id FROM tracks ${sql} ${ORDER_CLAUSES[sortOrder]}`,
    parameters,
  );
  return rows.map(row => row.id);
}

export async function countTracks(database: SqlExecutor, filter: TrackFilter): Promise<number> {
  const { sql, parameters } = buildWhereClause(filter);
  const [{ trackCount }] = await database.query<{ trackCount: number }>(
    `SELECT count(*) AS trackCount FROM tracks ${sql}`,
    parameters,
  );
  return trackCount;
}

export async function searchTracks(
  database: SqlExecutor,
  searchText: string,
  limit: number,
): Promise<SearchResult[]> {
  const tracks = await listTracks(database, { searchText }, 'title', { limit, offset: 0 });
  return tracks.map(({ id, title, artist, album, durationSec }) => ({
    id,
    title,
    detail: [artist, album, formatDuration(durationSec)].filter(Boolean).join(' · '),
    target: { name: 'Music', params: { trackIds: [id] } },
  }));
}
