import {
  SKIP_BACK_SEC,
  SKIP_FORWARD_SEC,
  type AudioPlayerEvent,
  type RemoteCommand,
} from '../../../shared/services';
import type { PlaybackContext } from './playbackState';
import { saveProgress } from './playbackStorage';
import { getAdjacentId } from './queue';
import { selectNextTrack, selectTrack, skipToNext, skipToPrevious } from './queueCommands';
import {
  hasSleepTimerExpired,
  pausePlayback,
  seekBy,
  seekTo,
  setSleepTimer,
  startPlayback,
  togglePlayback,
} from './transport';

// The most progress that is lost when the process is killed.
const SAVE_INTERVAL_SEC = 5;

const REMOTE_OPERATIONS: Record<RemoteCommand, (context: PlaybackContext) => Promise<void>> = {
  play: startPlayback,
  pause: pausePlayback,
  toggle: togglePlayback,
  next: skipToNext,
  previous: skipToPrevious,
  skipBack: context => seekBy(context, -SKIP_BACK_SEC),
  skipForward: context => seekBy(context, SKIP_FORWARD_SEC),
};

/** Progress events drive the sleep timer, because JavaScript timers stop in the background. */
async function handleProgress(context: PlaybackContext, positionSec: number): Promise<void> {
  context.setState({ positionSec });
  if (hasSleepTimerExpired(context)) {
    setSleepTimer(context, 'off');
    await pausePlayback(context);
  } else if (Math.abs(positionSec - context.getState().savedPositionSec) >= SAVE_INTERVAL_SEC) {
    await saveProgress(context);
  }
}

async function handlePlayingChange(context: PlaybackContext, isPlaying: boolean): Promise<void> {
  if (isPlaying === context.getState().isPlaying) return;
  await saveProgress(context);
  context.setState({ isPlaying });
}

async function handleEnd(context: PlaybackContext): Promise<void> {
  const { track, repeatMode, sleepTimer, isPlaying } = context.getState();
  if (!track) return;
  const shouldSleep = sleepTimer.choice === 'trackEnd' || hasSleepTimerExpired(context);
  if (shouldSleep) setSleepTimer(context, 'off');
  context.setState({ positionSec: 0, failedTrackIds: [] });
  const shouldPlay = isPlaying && !shouldSleep;
  if (repeatMode === 'one') await selectTrack(context, track.id, shouldPlay);
  else await selectNextTrack(context, shouldPlay);
}

async function handleFailure(context: PlaybackContext): Promise<void> {
  const { queue, track, isPlaying, repeatMode, hasItemFailed, failedTrackIds } = context.getState();
  if (!track || hasItemFailed) return;
  context.setState({ hasItemFailed: true });
  // A track that was selected during a pause fails again, and is skipped, once it is played.
  if (!isPlaying) return;

  const allFailedIds = [...failedTrackIds, track.id];
  context.setState({
    failedTrackIds: allFailedIds,
    lastFailure: { kind: 'unplayable', title: track.title },
  });
  const nextId =
    getAdjacentId(queue, track.id, 1) ?? (repeatMode === 'off' ? undefined : queue.trackIds[0]);
  if (nextId === undefined || allFailedIds.includes(nextId)) await pausePlayback(context);
  else await selectTrack(context, nextId, true);
}

/** `loadId` identifies the item that was loaded when `event` arrived. */
export async function handlePlayerEvent(
  context: PlaybackContext,
  event: AudioPlayerEvent,
  loadId: string | null,
): Promise<void> {
  if (loadId === null) return;
  if (event.type === 'remoteCommand') return REMOTE_OPERATIONS[event.command](context);
  if (loadId !== context.getState().loadId) return;
  switch (event.type) {
    case 'progress':
      return handleProgress(context, event.positionSec);
    case 'playingChanged':
      return handlePlayingChange(context, event.isPlaying);
    case 'remoteSeek':
      return seekTo(context, event.positionSec);
    case 'ended':
      return handleEnd(context);
    case 'failed':
      return handleFailure(context);
  }
}
