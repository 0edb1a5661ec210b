import { getTrack } from '../../../entities/track';
import { REPEAT_MODES, type PlaybackContext } from './playbackState';
import { saveProgress, saveQueue } from './playbackStorage';
import {
  EMPTY_QUEUE,
  getAdjacentId,
  insertIntoQueue,
  moveInQueue,
  removeFromQueue,
  shuffleQueue,
  unshuffleQueue,
} from './queue';
import { changeTrack, seekTo, unloadItem } from './transport';

// Later than this, Previous restarts a song instead of leaving it.
const RESTART_THRESHOLD_SEC = 3;

interface QueueRequest {
  trackIds: string[];
  /** Defaults to the first track in playing order. */
  startId?: string;
  /** Defaults to the mode of the queue that it replaces. */
  isShuffled?: boolean;
}

export async function clearQueue(context: PlaybackContext): Promise<void> {
  await saveProgress(context);
  context.setState({ track: null, positionSec: 0 });
  await unloadItem(context);
  await saveProgress(context);
  await saveQueue(context, EMPTY_QUEUE);
}

/** Removes `trackId` from the queue, and selects the track that followed it. */
async function replaceWithNextTrack(
  context: PlaybackContext,
  trackId: string,
  shouldPlay: boolean,
): Promise<void> {
  const { queue } = context.getState();
  const nextId = getAdjacentId(queue, trackId, 1);
  const remainingQueue = removeFromQueue(queue, trackId);
  if (remainingQueue.trackIds.length === 0) return clearQueue(context);
  await saveQueue(context, remainingQueue);
  await selectTrack(
    context,
    nextId ?? remainingQueue.trackIds[0],
    shouldPlay && nextId !== undefined,
  );
}

export async function selectTrack(
  context: PlaybackContext,
  trackId: string,
  shouldPlay: boolean,
): Promise<void> {
  await saveProgress(context);
  const track = await getTrack(context.store.database, trackId);
  await (track
    ? changeTrack(context, track, shouldPlay)
    : replaceWithNextTrack(context, trackId, shouldPlay));
}

export async function playQueue(
  context: PlaybackContext,
  { trackIds, startId, isShuffled = context.getState().queue.unshuffledIds !== null }: QueueRequest,
): Promise<void> {
  if (trackIds.length === 0) return;
  const orderedQueue = { trackIds, unshuffledIds: null };
  const queue = isShuffled ? shuffleQueue(orderedQueue, startId) : orderedQueue;
  context.setState({ failedTrackIds: [] });
  await saveQueue(context, queue);
  await selectTrack(context, startId ?? queue.trackIds[0], true);
}

/** After the last track it selects the first, which plays only if repeat is on. */
export async function selectNextTrack(
  context: PlaybackContext,
  shouldPlay: boolean,
): Promise<void> {
  const { queue, track, repeatMode } = context.getState();
  if (!track) return;
  const nextId = getAdjacentId(queue, track.id, 1);
  const canContinue = nextId !== undefined || repeatMode !== 'off';
  await selectTrack(context, nextId ?? queue.trackIds[0], shouldPlay && canContinue);
}

export function skipToNext(context: PlaybackContext): Promise<void> {
  return selectNextTrack(context, context.getState().isPlaying);
}

export async function skipToPrevious(context: PlaybackContext): Promise<void> {
  const { queue, track, positionSec, repeatMode, isPlaying } = context.getState();
  if (!track) return;
  const wrappedId = repeatMode === 'off' ? undefined : queue.trackIds.at(-1);
  const previousId = getAdjacentId(queue, track.id, -1) ?? wrappedId;
  // A restart would discard the position of a resumable track.
  const shouldRestart = positionSec > RESTART_THRESHOLD_SEC && !track.isResumable;
  if (previousId === undefined || shouldRestart) await seekTo(context, 0);
  else await selectTrack(context, previousId, isPlaying);
}

export async function enqueueTrack(
  context: PlaybackContext,
  trackId: string,
  position: 'next' | 'last',
): Promise<void> {
  const { queue, track } = context.getState();
  if (trackId === track?.id) return;
  await saveQueue(
    context,
    insertIntoQueue(queue, trackId, position === 'next' ? track?.id : undefined),
  );
  if (!track) await selectTrack(context, trackId, false);
}

export async function dequeueTrack(context: PlaybackContext, trackId: string): Promise<void> {
  const { queue, track, isPlaying } = context.getState();
  if (trackId === track?.id) await replaceWithNextTrack(context, trackId, isPlaying);
  else await saveQueue(context, removeFromQueue(queue, trackId));
}

export function moveTrack(
  context: PlaybackContext,
  trackId: string,
  offset: -1 | 1,
): Promise<void> {
  return saveQueue(context, moveInQueue(context.getState().queue, trackId, offset));
}

export function toggleShuffle(context: PlaybackContext): Promise<void> {
  const { queue, track } = context.getState();
  return saveQueue(
    context,
    queue.unshuffledIds ? unshuffleQueue(queue) : shuffleQueue(queue, track?.id),
  );
}

export function cycleRepeatMode(context: PlaybackContext): Promise<void> {
  const index = REPEAT_MODES.indexOf(context.getState().repeatMode);
  context.setState({ repeatMode: REPEAT_MODES[(index + 1) % REPEAT_MODES.length] });
  return saveProgress(context);
}
