import { millisecondsInMinute } from 'date-fns/constants';
import clamp from 'lodash-es/clamp';
import { getTrack, type Track } from '../../../entities/track';
import { generateId } from '../../../shared/lib';
import {
  NO_SLEEP_TIMER,
  type PlaybackContext,
  type PlaybackState,
  type SleepTimerChoice,
} from './playbackState';
import { saveProgress } from './playbackStorage';

function isItemPlayable({ loadId, hasItemFailed }: PlaybackState): boolean {
  return loadId !== null && !hasItemFailed;
}

async function loadTrack(
  { services, store, getState, setState }: PlaybackContext,
  track: Track,
): Promise<void> {
  const { positionSec, rate } = getState();
  // Tracks are in the main store, whose opened files need no closing.
  const { absolutePath } = await store.media.openFile(track.path);
  const artworkUri =
    track.coverPath === null ? undefined : await store.media.getImageUri(track.coverPath);
  // The item counts as failed until `loadItem` resolves, so that a rejected load is repeated.
  setState({ loadId: generateId(), hasItemFailed: true });
  await services.audioPlayer.loadItem({
    uri: services.fileSystem.getFileUri(absolutePath),
    title: track.title,
    artist: track.artist ?? undefined,
    album: track.album ?? undefined,
    artworkUri,
    durationSec: track.durationSec,
    startPositionSec: positionSec,
    rate,
    hasSkipButtons: track.isResumable,
  });
  setState({ hasItemFailed: false });
}

export async function unloadItem({ services, getState, setState }: PlaybackContext): Promise<void> {
  const { loadId } = getState();
  setState({ isPlaying: false, loadId: null, sleepTimer: NO_SLEEP_TIMER });
  if (loadId !== null) await services.audioPlayer.unloadItem();
}

export function hasSleepTimerExpired({ services, getState }: PlaybackContext): boolean {
  const { endTime } = getState().sleepTimer;
  return endTime !== null && services.clock.getTime() >= endTime;
}

export function setSleepTimer(
  { services, setState }: PlaybackContext,
  choice: SleepTimerChoice,
): void {
  const endTime =
    typeof choice === 'number' ? services.clock.getTime() + choice * millisecondsInMinute : null;
  setState({ sleepTimer: { choice, endTime } });
}

export async function startPlayback(context: PlaybackContext): Promise<void> {
  const state = context.getState();
  if (!state.track) return;
  // A timer that expired during a pause must not stop the playback that follows it.
  if (!state.isPlaying && hasSleepTimerExpired(context)) setSleepTimer(context, 'off');
  if (!isItemPlayable(state)) await loadTrack(context, state.track);
  await context.services.audioPlayer.play();
  context.setState({ isPlaying: true });
}

export async function pausePlayback(context: PlaybackContext): Promise<void> {
  if (context.getState().loadId !== null) await context.services.audioPlayer.pause();
  await saveProgress(context);
  context.setState({ isPlaying: false, failedTrackIds: [] });
}

export function togglePlayback(context: PlaybackContext): Promise<void> {
  return context.getState().isPlaying ? pausePlayback(context) : startPlayback(context);
}

export async function seekTo(context: PlaybackContext, targetSec: number): Promise<void> {
  const state = context.getState();
  if (!state.track) return;
  const positionSec = clamp(targetSec, 0, state.track.durationSec);
  context.setState({ positionSec });
  if (isItemPlayable(state)) await context.services.audioPlayer.seekTo(positionSec);
  await saveProgress(context);
}

export function seekBy(context: PlaybackContext, offsetSec: number): Promise<void> {
  return seekTo(context, context.getState().positionSec + offsetSec);
}

export async function setRate(context: PlaybackContext, rate: number): Promise<void> {
  const state = context.getState();
  context.setState(state.track?.isResumable ? { rate } : { rate, songRate: rate });
  if (isItemPlayable(state)) await context.services.audioPlayer.setRate(rate);
  await saveProgress(context);
}

/** An unplayed part of an audiobook or podcast takes the rate of the part that played before it. */
function getInitialRate(
  track: Track,
  { track: previousTrack, rate, songRate }: PlaybackState,
): number {
  if (!track.isResumable) return songRate;
  const isSameAlbum = track.album !== null && track.album === previousTrack?.album;
  return track.rate ?? (isSameAlbum ? rate : 1);
}

/** Makes `track` the current one. The caller has saved the progress of the previous track. */
export async function changeTrack(
  context: PlaybackContext,
  track: Track,
  shouldPlay: boolean,
): Promise<void> {
  const state = context.getState();
  if (state.isPlaying && !shouldPlay) await pausePlayback(context);
  const isUnfinished = track.isResumable && track.positionSec < track.durationSec;
  context.setState({
    track,
    positionSec: isUnfinished ? track.positionSec : 0,
    rate: getInitialRate(track, state),
  });
  if (state.loadId !== null) await loadTrack(context, track);
  if (shouldPlay) await startPlayback(context);
  await saveProgress(context);
}

/** Reads the current track again after an edit. */
export async function refreshTrack({ store, getState, setState }: PlaybackContext): Promise<void> {
  const { track } = getState();
  if (track) setState({ track: (await getTrack(store.database, track.id)) ?? track });
}
