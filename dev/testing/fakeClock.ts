import type { Clock } from '../../src/shared/services';

/** Stands still unless a test moves it. */
export class FakeClock implements Clock {
  private time = Date.parse('2027-01-08T09:41:00Z');
  private monotonicTime = 0;

  getTime(): number {
    return this.time;
  }

  getMonotonicTime(): number {
    return this.monotonicTime;
  }

  /** Sets the clock as a user or a time server would. The monotonic time is unaffected. */
  setTime(isoInstant: string): void {
    this.time = Date.parse(isoInstant);
  }

  advanceTime(durationMs: number): void {
    this.time += durationMs;
    this.monotonicTime += durationMs;
  }
}
