import { AppRegistry, Platform } from 'react-native';
import type { AudioPlayer, AudioPlayerListener } from '../../shared/services';
import { listUnsupportedExtensions } from './listUnsupportedExtensions';
import type { NativePlayer } from './nativePlayer';

const PLAYBACK_SERVICE_TASK_KEY = 'TrackPlayer';

let listener: AudioPlayerListener | undefined;
let playerPromise: Promise<NativePlayer> | undefined;

/** Loads the library and sets its player up on first use. The next call repeats a failed set-up. */
async function getPlayer(): Promise<NativePlayer> {
  playerPromise ??= import('./nativePlayer').then(({ createNativePlayer }) =>
    createNativePlayer(event => listener?.(event)),
  );
  try {
    return await playerPromise;
  } catch (error) {
    playerPromise = undefined;
    throw error;
  }
}

export const audioPlayer: AudioPlayer = {
  listUnsupportedExtensions,
  loadItem: async item => (await getPlayer()).loadItem(item),
  unloadItem: async () => (await getPlayer()).unloadItem(),
  play: async () => (await getPlayer()).play(),
  pause: async () => (await getPlayer()).pause(),
  seekTo: async positionSec => (await getPlayer()).seekTo(positionSec),
  setRate: async rate => (await getPlayer()).setRate(rate),
  subscribeToEvents(newListener) {
    listener = newListener;
    // Equivalent to `registerPlaybackService`, whose import would load the library at start-up.
    // The task adds no listeners, because the media service starts it after its first events.
    if (Platform.OS === 'android') {
      AppRegistry.registerHeadlessTask(PLAYBACK_SERVICE_TASK_KEY, () => () => Promise.resolve());
    }
  },
};
