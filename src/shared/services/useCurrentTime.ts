import { useEffect, useState } from 'react';
import { useServices } from './servicesContext';

/**
 * Returns the clock's time, and renders the calling component again every `intervalMs` and when
 * the app returns to the front. Call it in the smallest component that shows the time.
 */
export function useCurrentTime(intervalMs: number): number {
  const { appLifecycle, clock } = useServices();
  const [, setTickTime] = useState(() => clock.getTime());
  useEffect(() => {
    const updateTime = (): void => setTickTime(clock.getTime());
    const interval = setInterval(updateTime, intervalMs);
    const unsubscribe = appLifecycle.subscribe(updateTime);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [appLifecycle, clock, intervalMs]);
  return clock.getTime();
}
