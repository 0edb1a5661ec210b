/** The query resource of tracks and of their folders. */
export const TRACKS_RESOURCE = 'tracks';

export const TRACK_SORT_ORDERS = ['title', 'artist', 'album', 'fileName', 'newest'] as const;

export type TrackSortOrder = (typeof TRACK_SORT_ORDERS)[number];

export interface Track {
  id: string;
  title: string;
  artist: string | null;
  album: string | null;
  durationSec: number;
  path: string;
  coverPath: string | null;
  isFavorite: boolean;
  /** True for a podcast or an audiobook, which keeps its own `positionSec` and `rate`. */
  isResumable: boolean;
  positionSec: number;
  /** Null until the track has been played. */
  rate: number | null;
}

export interface Chapter {
  /** Empty if the file gives none. */
  title: string;
  startSec: number;
}

/** What an import reads from a file. */
export interface AudioTags extends Pick<
  Track,
  'title' | 'artist' | 'album' | 'durationSec' | 'isResumable'
> {
  discNumber: number | null;
  trackNumber: number | null;
  chapters: Chapter[];
}

/** Selects the tracks that meet every given condition. */
export interface TrackFilter {
  searchText?: string;
  isFavorite?: boolean;
  folderId?: string;
  trackIds?: string[];
}
