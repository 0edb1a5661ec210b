import once from 'lodash-es/once';
import pLimit from 'p-limit';
import { createStore } from 'zustand';
import type { AudioPlayerEvent } from '../../../shared/services';
import type { DataStore } from '../../../shared/storage';
import { handlePlayerEvent } from './handlePlayerEvent';
import { INITIAL_PLAYBACK_STATE, type PlaybackContext } from './playbackState';
import { readQueue, readSession } from './playbackStorage';
import * as queueCommands from './queueCommands';
import * as transport from './transport';

type Operation<Parameters extends unknown[]> = (
  context: PlaybackContext,
  ...parameters: Parameters
) => Promise<void> | void;

/**
 * The playback of one store. It lives outside React and does no work until its first command.
 * Commands run one at a time and never reject: a failure becomes the state's `lastFailure`.
 */
export class Player {
  readonly state = createStore(() => INITIAL_PLAYBACK_STATE);
  readonly restoreSession: () => Promise<void> = once(() => this.runOperation(readSession));
  /** A queue can hold every track, so it is read for the first command instead of at launch. */
  readonly restoreQueue: () => Promise<void> = once(async () => {
    await this.restoreSession();
    await this.runOperation(readQueue);
  });

  readonly playQueue = this.createCommand(queueCommands.playQueue);
  readonly selectTrack = this.createCommand(queueCommands.selectTrack);
  readonly skipToNext = this.createCommand(queueCommands.skipToNext);
  readonly skipToPrevious = this.createCommand(queueCommands.skipToPrevious);
  readonly enqueueTrack = this.createCommand(queueCommands.enqueueTrack);
  readonly dequeueTrack = this.createCommand(queueCommands.dequeueTrack);
  readonly moveTrack = this.createCommand(queueCommands.moveTrack);
  readonly clearQueue = this.createCommand(queueCommands.clearQueue);
  readonly toggleShuffle = this.createCommand(queueCommands.toggleShuffle);
  readonly cycleRepeatMode = this.createCommand(queueCommands.cycleRepeatMode);

  readonly togglePlayback = this.createCommand(transport.togglePlayback);
  readonly seekTo = this.createCommand(transport.seekTo);
  readonly seekBy = this.createCommand(transport.seekBy);
  readonly setRate = this.createCommand(transport.setRate);
  readonly setSleepTimer = this.createCommand(transport.setSleepTimer);
  readonly refreshTrack = this.createCommand(transport.refreshTrack);

  private readonly enqueueOperation = pLimit(1);
  private readonly context: PlaybackContext;
  private pendingOperationCount = 0;

  constructor(services: PlaybackContext['services'], store: DataStore) {
    this.context = {
      services,
      store,
      getState: this.state.getState,
      setState: this.state.setState,
    };
  }

  /** Stops the sound and removes the lock-screen controls, without using the store. */
  releaseAudioPlayer(): Promise<void> {
    return this.runOperation(transport.unloadItem);
  }

  async handleEvent(event: AudioPlayerEvent): Promise<void> {
    // A position that arrives during a seek or a change of track is already outdated.
    if (event.type === 'progress' && this.pendingOperationCount > 0) return;
    const { loadId } = this.state.getState();
    await this.runOperation(context => handlePlayerEvent(context, event, loadId));
  }

  private createCommand<Parameters extends unknown[]>(
    operation: Operation<Parameters>,
  ): (...parameters: Parameters) => Promise<void> {
    return async (...parameters) => {
      await this.restoreQueue();
      await this.runOperation(context => operation(context, ...parameters));
    };
  }

  private async runOperation(operation: Operation<[]>): Promise<void> {
    this.pendingOperationCount++;
    try {
      await this.enqueueOperation(() => operation(this.context));
    } catch (error) {
      this.state.setState({ lastFailure: { kind: 'error', error } });
    } finally {
      this.pendingOperationCount--;
    }
  }
}
