import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import sortBy from 'lodash-es/sortBy';
import { listTrackIds, TRACKS_RESOURCE } from '../../../entities/track';
import { usePlayer } from '../../../features/play-audio';
import { useStoreMutation, useStoreQuery } from '../../../shared/storage';
import {
  deleteFolder,
  deleteFolderWithTracks,
  ensureFolder,
  getFolder,
  listFolderIds,
  listFolders,
  renameFolder,
  setFolderMembership,
  type FolderMembership,
  type MusicFolder,
} from './folderRepository';

interface FolderInput {
  /** Undefined creates a folder. */
  id: string | undefined;
  name: string;
}

export function useFolders(): UseQueryResult<MusicFolder[]> {
  return useStoreQuery([TRACKS_RESOURCE, 'folders'], ({ database }) => listFolders(database));
}

export function useFolder(id: string): UseQueryResult<MusicFolder | null> {
  return useStoreQuery([TRACKS_RESOURCE, 'folder', id], ({ database }) => getFolder(database, id));
}

export function useFolderIds(trackId: string): UseQueryResult<string[]> {
  return useStoreQuery([TRACKS_RESOURCE, 'folderIds', trackId], ({ database }) =>
    listFolderIds(database, trackId),
  );
}

export function useMemberIds(folderId: string): UseQueryResult<string[]> {
  return useStoreQuery([TRACKS_RESOURCE, 'memberIds', folderId], ({ database }) =>
    listTrackIds(database, { folderId }, 'newest'),
  );
}

/** Its result is the folder's id. */
export function useSaveFolder(): UseMutationResult<string, Error, FolderInput> {
  return useStoreMutation([TRACKS_RESOURCE], async ({ database }, { id, name }: FolderInput) => {
    if (id === undefined) return ensureFolder(database, name);
    await renameFolder(database, id, name);
    return id;
  });
}

export function useDeleteFolder(onDeleted?: () => void): UseMutationResult<void, Error, string> {
  return useStoreMutation(
    [TRACKS_RESOURCE],
    ({ database }, id: string) => deleteFolder(database, id),
    { onSuccess: () => onDeleted?.() },
  );
}

export function useDeleteFolderWithTracks(
  onDeleted?: () => void,
): UseMutationResult<void, Error, string> {
  const player = usePlayer();
  return useStoreMutation(
    [TRACKS_RESOURCE],
    async ({ database }, id: string) => {
      await player.restoreQueue();
      const deletedIds = new Set(
        await database.runTransaction(transaction => deleteFolderWithTracks(transaction, id)),
      );
      const { queue, track } = player.state.getState();
      const queuedIds = queue.trackIds.filter(trackId => deletedIds.has(trackId));
      // The current track goes last, so that the track which replaces it is one that remains.
      for (const trackId of sortBy(queuedIds, queuedId => queuedId === track?.id)) {
        await player.dequeueTrack(trackId);
      }
    },
    { onSuccess: () => onDeleted?.() },
  );
}

export function useSetFolderMembership(): UseMutationResult<void, Error, FolderMembership> {
  return useStoreMutation([TRACKS_RESOURCE], ({ database }, membership: FolderMembership) =>
    setFolderMembership(database, membership),
  );
}
