import { useIsFocused } from '@react-navigation/native';
import noop from 'lodash-es/noop';
import { useCallback, useSyncExternalStore } from 'react';
import { getElapsedMs, getPosition, type Timer } from '../../../entities/timer';
import { useServices } from '../../../shared/services';

// A timer's seconds change at any offset from the clock's, so a 1 s poll would visibly lag.
const POLL_INTERVAL_MS = 100;

/**
 * Unlike `useCurrentTime`, renders the caller again only when the selected value changes, and
 * only while its screen is in front.
 */
export function useClockSelector<Value extends number | boolean>(
  selectValue: (now: number) => Value,
): Value {
  const { clock } = useServices();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (listener: () => void) => {
      if (!isFocused) return noop;
      const interval = setInterval(listener, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },
    [isFocused],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getTime()));
}

export function usePhaseIndex(timer: Timer): number {
  return useClockSelector(now => getPosition(timer, now).phaseIndex);
}

/** Returns the seconds left in the current phase, or the seconds elapsed on a stopwatch. */
export function useReadout(timer: Timer): { seconds: number; remainingFraction: number } {
  const phase = timer.phases.at(usePhaseIndex(timer));
  const seconds = useClockSelector(now =>
    timer.phases.length === 0
      ? Math.floor(getElapsedMs(timer, now) / 1000)
      : Math.ceil(getPosition(timer, now).remainingMs / 1000),
  );
  return { seconds, remainingFraction: phase ? (seconds * 1000) / phase.durationMs : 0 };
}
