import type { StoreApi } from 'zustand';
import type { Track } from '../../../entities/track';
import type { Services } from '../../../shared/services';
import type { DataStore } from '../../../shared/storage';
import { EMPTY_QUEUE, type Queue } from './queue';

export const REPEAT_MODES = ['off', 'all', 'one'] as const;

/** A number is a duration in minutes. */
export type SleepTimerChoice = 'off' | 'trackEnd' | number;

interface SleepTimer {
  choice: SleepTimerChoice;
  /** Milliseconds since the Unix epoch. Null unless `choice` is a duration. */
  endTime: number | null;
}

export const NO_SLEEP_TIMER: SleepTimer = { choice: 'off', endTime: null };

export type PlaybackFailure =
  { kind: 'unplayable'; title: string } | { kind: 'error'; error: unknown };

export interface PlaybackState {
  queue: Queue;
  track: Track | null;
  isPlaying: boolean;
  positionSec: number;
  rate: number;
  /** The rate of every track that is not resumable. */
  songRate: number;
  repeatMode: (typeof REPEAT_MODES)[number];
  sleepTimer: SleepTimer;
  lastFailure: PlaybackFailure | null;
  /** Identifies the item that the audio player holds. Null if it holds none. */
  loadId: string | null;
  /** True if the loaded item has failed, and must be loaded again before it can play. */
  hasItemFailed: boolean;
  /** The tracks that have failed since a track last ended or the user last started playback. */
  failedTrackIds: string[];
  savedPositionSec: number;
  hasSaveFailed: boolean;
}

export const INITIAL_PLAYBACK_STATE: PlaybackState = {
  queue: EMPTY_QUEUE,
  track: null,
  isPlaying: false,
  positionSec: 0,
  rate: 1,
  songRate: 1,
  repeatMode: 'off',
  sleepTimer: NO_SLEEP_TIMER,
  lastFailure: null,
  loadId: null,
  hasItemFailed: false,
  failedTrackIds: [],
  savedPositionSec: 0,
  hasSaveFailed: false,
};

/** What every playback operation works on. `createPlayer` runs one operation at a time. */
export interface PlaybackContext extends Pick<StoreApi<PlaybackState>, 'getState' | 'setState'> {
  services: Pick<Services, 'audioPlayer' | 'clock' | 'fileSystem'>;
  store: DataStore;
}
