export const SKIP_BACK_SEC = 15;
export const SKIP_FORWARD_SEC = 30;

/** A file to play, with what the lock screen shows for it. */
export interface AudioItem {
  uri: string;
  title: string;
  artist?: string;
  album?: string;
  artworkUri?: string;
  durationSec: number;
  startPositionSec: number;
  rate: number;
  /** If true, the lock screen also offers to skip back and forward. */
  hasSkipButtons: boolean;
}

/** A button of the lock screen or a headset. The player only reports it. */
export type RemoteCommand =
  'play' | 'pause' | 'toggle' | 'next' | 'previous' | 'skipBack' | 'skipForward';

export type AudioPlayerEvent =
  /** About once a second during playback, also in the background. */
  | { type: 'progress'; positionSec: number }
  /** Also sent when the system pauses for a call or for unplugged headphones. */
  | { type: 'playingChanged'; isPlaying: boolean }
  | { type: 'ended' }
  /** The loaded item cannot be read or decoded. */
  | { type: 'failed' }
  | { type: 'remoteCommand'; command: RemoteCommand }
  | { type: 'remoteSeek'; positionSec: number };

export type AudioPlayerListener = (event: AudioPlayerEvent) => Promise<void>;

/** Plays one item at a time, also in the background. The queue belongs to the app. */
export interface AudioPlayer {
  /** Containers that this phone is known not to play, such as '.ogg'. */
  listUnsupportedExtensions(): string[];
  /** Replaces the loaded item. Call `pause` before it, or `play` after it. */
  loadItem(item: AudioItem): Promise<void>;
  /** Stops, and removes the lock-screen controls. */
  unloadItem(): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seekTo(positionSec: number): Promise<void>;
  setRate(rate: number): Promise<void>;
  /** Sets the one listener of the process. */
  subscribeToEvents(listener: AudioPlayerListener): void;
}
