import { deleteTrack, listTrackIds } from '../../../entities/track';
import type { SqlExecutor } from '../../../shared/database';
import { buildSortKey, generateId } from '../../../shared/lib';

export interface MusicFolder {
  id: string;
  name: string;
  trackCount: number;
}

export interface FolderMembership {
  folderId: string;
  trackId: string;
  isMember: boolean;
}

const SELECT_FOLDERS = `SELECT id, name,
    (SELECT count(*) FROM music_folder_tracks WHERE folder_id = id) AS trackCount
  FROM music_folders`;

export function listFolders(database: SqlExecutor): Promise<MusicFolder[]> {
  return database.query(`${SELECT_FOLDERS} ORDER BY name_key`);
}

export function getFolder(database: SqlExecutor, id: string): Promise<MusicFolder | null> {
  return database.queryFirst(`${SELECT_FOLDERS} WHERE id = ?`, [id]);
}

export async function listFolderIds(database: SqlExecutor, trackId: string): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    'SELECT folder_id AS id FROM music_folder_tracks WHERE track_id = ?',
    [trackId],
  );
  return rows.map(row => row.id);
}

/** Returns the id of the folder named `name`, which it creates if it is missing. */
export async function ensureFolder(database: SqlExecutor, name: string): Promise<string> {
  const [{ id }] = await database.query<{ id: string }>(
    `INSERT INTO music_folders VALUES (?, ?, ?)
    ON CONFLICT (name) DO UPDATE SET name_key = excluded.name_key RETURNING id`,
    [generateId(), name, buildSortKey(name)],
  );
  return id;
}

export function renameFolder(database: SqlExecutor, id: string, name: string): Promise<void> {
  return database.execute('UPDATE music_folders SET name = ?, name_key = ? WHERE id = ?', [
    name,
    buildSortKey(name),
    id,
  ]);
}

/** The folder's tracks are kept. */
export function deleteFolder(database: SqlExecutor, id: string): Promise<void> {
  return database.execute('DELETE FROM music_folders WHERE id = ?', [id]);
}

/** Returns the ids of the deleted tracks. */
export async function deleteFolderWithTracks(
  transaction: SqlExecutor,
  folderId: string,
): Promise<string[]> {
  const trackIds = await listTrackIds(transaction, { folderId }, 'newest');
  for (const trackId of trackIds) await deleteTrack(transaction, trackId);
  await deleteFolder(transaction, folderId);
  return trackIds;
}

export function setFolderMembership(
  database: SqlExecutor,
  { folderId, trackId, isMember }: FolderMembership,
): Promise<void> {
  return database.execute(
    isMember
      ? 'INSERT OR IGNORE INTO music_folder_tracks VALUES (?, ?)'
      : 'DELETE FROM music_folder_tracks WHERE folder_id = ? AND track_id = ?',
    [folderId, trackId],
  );
}
