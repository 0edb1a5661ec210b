import { Platform } from 'react-native';
import TrackPlayer, {
  AppKilledPlaybackBehavior,
  Capability,
  Event,
  State,
  type UpdateOptions,
} from 'react-native-track-player';
import {
  SKIP_BACK_SEC,
  SKIP_FORWARD_SEC,
  type AudioItem,
  type AudioPlayer,
  type AudioPlayerEvent,
  type RemoteCommand,
} from '../../shared/services';
import { getErrorCode } from '../nativeError';

const PROGRESS_INTERVAL_SEC = 1;

const REMOTE_COMMANDS: [Event, RemoteCommand][] = [
  [Event.RemotePlay, 'play'],
  [Event.RemotePause, 'pause'],
  [Event.RemoteStop, 'pause'],
  [Event.RemotePlayPause, 'toggle'],
  [Event.RemoteNext, 'next'],
  [Event.RemotePrevious, 'previous'],
  [Event.RemoteJumpBackward, 'skipBack'],
  [Event.RemoteJumpForward, 'skipForward'],
];

export type NativePlayer = Omit<AudioPlayer, 'listUnsupportedExtensions' | 'subscribeToEvents'>;

type EmitEvent = (event: AudioPlayerEvent) => void;

/** `updateOptions` resets what it is not given, so every call passes all options. */
function buildOptions(hasSkipButtons: boolean): UpdateOptions {
  return {
    capabilities: [
      Capability.Play,
      Capability.Pause,
      Capability.SeekTo,
      // Android swaps these two, so they are only enabled together.
      Capability.SkipToPrevious,
      Capability.SkipToNext,
      ...(hasSkipButtons ? [Capability.JumpBackward, Capability.JumpForward] : []),
    ],
    backwardJumpInterval: SKIP_BACK_SEC,
    forwardJumpInterval: SKIP_FORWARD_SEC,
    progressUpdateEventInterval: PROGRESS_INTERVAL_SEC,
    // StopPlaybackAndRemoveNotification exits the process, which would also end a route recording.
    android: { appKilledPlaybackBehavior: AppKilledPlaybackBehavior.ContinuePlayback },
  };
}

function forwardEvents(emitEvent: EmitEvent): void {
  let isAudible = false;
  TrackPlayer.addEventListener(Event.PlaybackState, ({ state }) => {
    isAudible = state === State.Playing;
  });
  TrackPlayer.addEventListener(Event.PlaybackProgressUpdated, ({ position }) => {
    // iOS also reports while an item loads, when position 0 would replace the resume position.
    if (isAudible) emitEvent({ type: 'progress', positionSec: position });
  });
  TrackPlayer.addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
    emitEvent({ type: 'playingChanged', isPlaying: playWhenReady });
    if (Platform.OS !== 'android') return;
    // Without a wake lock, the CPU can sleep between the end of one item and the load of the next.
    if (playWhenReady) TrackPlayer.acquireWakeLock();
    else TrackPlayer.abandonWakeLock();
  });
  TrackPlayer.addEventListener(Event.PlaybackQueueEnded, () => emitEvent({ type: 'ended' }));
  TrackPlayer.addEventListener(Event.PlaybackError, () => emitEvent({ type: 'failed' }));
  TrackPlayer.addEventListener(Event.RemoteSeek, ({ position }) =>
    emitEvent({ type: 'remoteSeek', positionSec: position }),
  );
  for (const [event, command] of REMOTE_COMMANDS) {
    TrackPlayer.addEventListener(event, () => emitEvent({ type: 'remoteCommand', command }));
  }
}

async function loadItem(item: AudioItem): Promise<void> {
  const { title, artist, album } = item;
  await TrackPlayer.updateOptions(buildOptions(item.hasSkipButtons));
  await TrackPlayer.load({
    url: item.uri,
    title,
    artist,
    album,
    artwork: item.artworkUri,
    duration: item.durationSec,
  });
  // Also for position 0: iOS would apply the pending seek of an item that never finished loading.
  await TrackPlayer.seekTo(item.startPositionSec);
  await TrackPlayer.setRate(item.rate);
}

export async function createNativePlayer(emitEvent: EmitEvent): Promise<NativePlayer> {
  try {
    await TrackPlayer.setupPlayer({ autoHandleInterruptions: true });
  } catch (error) {
    // The native player outlives a reload of the JavaScript bundle.
    if (getErrorCode(error) !== 'player_already_initialized') throw error;
  }
  forwardEvents(emitEvent);
  const { play, pause, seekTo, setRate, reset } = TrackPlayer;
  return { loadItem, unloadItem: reset, play, pause, seekTo, setRate };
}
