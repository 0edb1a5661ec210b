import {
  keepPreviousData,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { z } from 'zod';
import {
  countTracks,
  deleteTrack,
  getTrack,
  listChapters,
  listTrackIds,
  listTracks,
  TRACK_SORT_ORDERS,
  TRACKS_RESOURCE,
  updateTrack,
  type Chapter,
  type Track,
  type TrackFilter,
  type TrackSortOrder,
} from '../../../entities/track';
import { usePlayer } from '../../../features/play-audio';
import {
  defineSetting,
  usePagedStoreQuery,
  useStoreMutation,
  useStoreQuery,
  type PagedQueryResult,
} from '../../../shared/storage';

export const songSortSetting = defineSetting(
  'music.songSortOrder',
  z.enum(TRACK_SORT_ORDERS),
  'title',
);

/** File names keep the parts of an album or an audiobook in order, whatever their tags say. */
export const folderSortSetting = defineSetting(
  'music.folderSortOrder',
  z.enum(TRACK_SORT_ORDERS),
  'fileName',
);

type PlayRequest = { startId: string } | { isShuffled: boolean };

export function useTracks(filter: TrackFilter, sortOrder: TrackSortOrder): PagedQueryResult<Track> {
  return usePagedStoreQuery([TRACKS_RESOURCE, 'list', filter, sortOrder], ({ database }, range) =>
    listTracks(database, filter, sortOrder, range),
  );
}

export function useTrackCount(filter: TrackFilter): UseQueryResult<number> {
  return useStoreQuery(
    [TRACKS_RESOURCE, 'count', filter],
    ({ database }) => countTracks(database, filter),
    { placeholderData: keepPreviousData },
  );
}

export function useTrack(id: string): UseQueryResult<Track | null> {
  return useStoreQuery([TRACKS_RESOURCE, 'track', id], ({ database }) => getTrack(database, id));
}

export function useChapters(trackId: string): UseQueryResult<Chapter[]> {
  return useStoreQuery(
    ['trackChapters', trackId],
    ({ database }) => listChapters(database, trackId),
    { placeholderData: keepPreviousData },
  );
}

/** Queues every track of a list, including the pages that have not been loaded. */
export function usePlayTracks(
  filter: TrackFilter,
  sortOrder: TrackSortOrder,
): UseMutationResult<void, Error, PlayRequest> {
  const player = usePlayer();
  return useStoreMutation([], async ({ database }, request: PlayRequest) =>
    player.playQueue({ ...request, trackIds: await listTrackIds(database, filter, sortOrder) }),
  );
}

export function useUpdateTrack(): UseMutationResult<void, Error, Track> {
  const player = usePlayer();
  return useStoreMutation([TRACKS_RESOURCE], async ({ database }, track: Track) => {
    await updateTrack(database, track);
    await player.refreshTrack();
  });
}

export function useDeleteTrack(): UseMutationResult<void, Error, string> {
  const player = usePlayer();
  return useStoreMutation([TRACKS_RESOURCE], async ({ database }, id: string) => {
    await deleteTrack(database, id);
    await player.dequeueTrack(id);
  });
}
