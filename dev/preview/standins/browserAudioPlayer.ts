import type { AudioPlayer, AudioPlayerListener, RemoteCommand } from '../../../src/shared/services';

const MEDIA_SESSION_COMMANDS: [MediaSessionAction, RemoteCommand][] = [
  ['play', 'play'],
  ['pause', 'pause'],
  ['nexttrack', 'next'],
  ['previoustrack', 'previous'],
  ['seekbackward', 'skipBack'],
  ['seekforward', 'skipForward'],
];

/** Plays through an audio element. The browser's media controls stand in for the lock screen. */
export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = new Audio();

  function subscribeToEvents(listener: AudioPlayerListener): void {
    audio.ontimeupdate = () => {
      if (!audio.paused) listener({ type: 'progress', positionSec: audio.currentTime });
    };
    audio.onplay = () => listener({ type: 'playingChanged', isPlaying: true });
    audio.onpause = () => {
      if (!audio.ended && !audio.error) listener({ type: 'playingChanged', isPlaying: false });
    };
    audio.onended = () => listener({ type: 'ended' });
    audio.onerror = () => listener({ type: 'failed' });
    for (const [action, command] of MEDIA_SESSION_COMMANDS) {
      navigator.mediaSession.setActionHandler(action, () =>
        listener({ type: 'remoteCommand', command }),
      );
    }
  }

  return {
    subscribeToEvents,
    listUnsupportedExtensions: () => ['.aiff', '.wma'],
    async loadItem({ uri, title, artist, album, startPositionSec, rate }) {
      audio.src = uri;
      audio.currentTime = startPositionSec;
      audio.playbackRate = rate;
      navigator.mediaSession.metadata = new MediaMetadata({ title, artist, album });
    },
    async unloadItem() {
      audio.removeAttribute('src');
      audio.load();
      navigator.mediaSession.metadata = null;
    },
    async play() {
      try {
        await audio.play();
      } catch (error) {
        // As on the phone, a file that cannot be decoded is reported by the 'failed' event alone.
        if (!audio.error) throw error;
      }
    },
    pause: async () => audio.pause(),
    async seekTo(positionSec) {
      audio.currentTime = positionSec;
    },
    async setRate(rate) {
      audio.playbackRate = rate;
    },
  };
}
