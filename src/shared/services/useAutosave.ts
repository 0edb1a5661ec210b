import throttle from 'lodash-es/throttle';
import { useEffect, useMemo } from 'react';
import { useServices } from './servicesContext';

const SAVE_INTERVAL_MS = 400;

/**
 * Returns a function to call on each change. It saves at once, then at most every 400 ms, and
 * saves what is pending when the app leaves the front or the component unmounts. `saveValue` must
 * be stable, as a mutation's `mutate` is.
 */
export function useAutosave<Value>(
  saveValue: (value: Value) => void,
): ReturnType<typeof throttle<typeof saveValue>> {
  const { appLifecycle } = useServices();
  const scheduleSave = useMemo(() => throttle(saveValue, SAVE_INTERVAL_MS), [saveValue]);
  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe(() => scheduleSave.flush());
    return () => {
      unsubscribe();
      scheduleSave.flush();
    };
  }, [appLifecycle, scheduleSave]);
  return scheduleSave;
}
