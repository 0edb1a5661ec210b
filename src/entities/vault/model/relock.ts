import type { Services } from '../../../shared/services';

const RELOCK_TIMEOUT_MS = 60_000;

/**
 * Calls `onTimeout` when the app returns after 60 s in the background. No timer runs meanwhile, so
 * another app can finish reading a shared file. Returns a function that unsubscribes.
 */
export function subscribeToRelock(
  { appLifecycle, clock }: Pick<Services, 'appLifecycle' | 'clock'>,
  onTimeout: () => void,
): () => void {
  let backgroundStartTime: number | null = null;
  return appLifecycle.subscribe(state => {
    if (state === 'background') backgroundStartTime ??= clock.getMonotonicTime();
    if (state !== 'active' || backgroundStartTime === null) return;
    if (clock.getMonotonicTime() - backgroundStartTime >= RELOCK_TIMEOUT_MS) onTimeout();
    backgroundStartTime = null;
  });
}
