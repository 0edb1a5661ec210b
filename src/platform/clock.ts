import type { Clock } from '../shared/services';
import NativeMonotonicClock from './specs/NativeMonotonicClock';

export const clock: Clock = {
  getTime: () => Date.now(),
  // `performance.now()` stops while the phone sleeps, on both platforms.
  getMonotonicTime: () => NativeMonotonicClock.getTime(),
};
