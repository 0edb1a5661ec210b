import type { Clock } from '../shared/services';

// React Native installs this global, but its type definitions leave it out.
declare const performance: { now(): number };

export const clock: Clock = {
  getTime: () => Date.now(),
  getMonotonicTime: () => performance.now(),
};
