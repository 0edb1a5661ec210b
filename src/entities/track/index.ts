export {
  TRACK_SORT_ORDERS,
  TRACKS_RESOURCE,
  type AudioTags,
  type Chapter,
  type Track,
  type TrackFilter,
  type TrackSortOrder,
} from './model/track';
export { countTracks, listTrackIds, listTracks, searchTracks } from './model/trackLists';
export {
  deleteTrack,
  findCoverPath,
  findTrackId,
  getTrack,
  insertTrack,
  listChapters,
  saveTrackProgress,
  updateTrack,
} from './model/trackRepository';
