import type { Clock, Services } from '../../../shared/services';

const RELOCK_TIMEOUT_MS = 60_000;
// A time server corrects the clock by less than this.
const CLOCK_TOLERANCE_MS = 2_000;

interface ClockReading {
  time: number;
  monotonicTime: number;
}

function readClock(clock: Clock): ClockReading {
  return { time: clock.getTime(), monotonicTime: clock.getMonotonicTime() };
}

/**
 * Only the wall clock runs during sleep, and only the monotonic clock cannot be set. A wall clock
 * that has fallen behind was turned back, which makes the elapsed time unknown.
 */
function hasTimeoutExpired(start: ClockReading, end: ClockReading): boolean {
  const wallElapsedMs = end.time - start.time;
  const monotonicElapsedMs = end.monotonicTime - start.monotonicTime;
  const wasTurnedBack = wallElapsedMs < monotonicElapsedMs - CLOCK_TOLERANCE_MS;
  return wasTurnedBack || Math.max(wallElapsedMs, monotonicElapsedMs) >= RELOCK_TIMEOUT_MS;
}

/**
 * Calls `onTimeout` when the app returns after 60 s in the background. No timer runs meanwhile, so
 * another app can finish reading a shared file. Returns a function that unsubscribes.
 */
export function subscribeToRelock(
  { appLifecycle, clock }: Pick<Services, 'appLifecycle' | 'clock'>,
  onTimeout: () => void,
): () => void {
  let backgroundStart: ClockReading | null = null;
  return appLifecycle.subscribe(state => {
    if (state === 'background') backgroundStart ??= readClock(clock);
    if (state !== 'active' || backgroundStart === null) return;
    if (hasTimeoutExpired(backgroundStart, readClock(clock))) onTimeout();
    backgroundStart = null;
  });
}
