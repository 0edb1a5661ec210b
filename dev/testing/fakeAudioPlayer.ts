import type {
  AudioItem,
  AudioPlayer,
  AudioPlayerEvent,
  AudioPlayerListener,
} from '../../src/shared/services';

export class FakeAudioPlayer implements AudioPlayer {
  item: AudioItem | null = null;
  isPlaying = false;
  positionSec = 0;
  rate = 1;
  unsupportedExtensions: string[] = [];
  private listener?: AudioPlayerListener;

  listUnsupportedExtensions(): string[] {
    return this.unsupportedExtensions;
  }

  async loadItem(item: AudioItem): Promise<void> {
    this.item = item;
    this.positionSec = item.startPositionSec;
    this.rate = item.rate;
  }

  async unloadItem(): Promise<void> {
    this.item = null;
    this.isPlaying = false;
  }

  async play(): Promise<void> {
    this.isPlaying = true;
  }

  async pause(): Promise<void> {
    this.isPlaying = false;
  }

  async seekTo(positionSec: number): Promise<void> {
    this.positionSec = positionSec;
  }

  async setRate(rate: number): Promise<void> {
    this.rate = rate;
  }

  subscribeToEvents(listener: AudioPlayerListener): void {
    this.listener = listener;
  }

  /** Resolves once the app has handled `event`. */
  async emitEvent(event: AudioPlayerEvent): Promise<void> {
    await this.listener?.(event);
  }
}
