import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore } from 'zustand';
import { useServices, type Coordinates } from '../../../shared/services';
import { usePlayHaptic } from '../../../shared/ui';
import { computeDeclination, computeQibla } from '../model/bearings';
import { applyReading, INITIAL_COMPASS_STATE, type CompassStore } from '../model/compassState';

/**
 * Runs the sensor while the screen is in front. Readings go to a store instead of React state, so
 * that only the components that select a changed value render again.
 */
export function useCompassStore(location: Coordinates | null): CompassStore {
  const { appLifecycle, clock, heading } = useServices();
  const playHaptic = usePlayHaptic();
  const [store] = useState(() => createStore(() => INITIAL_COMPASS_STATE));
  const [isInBackground, setIsInBackground] = useState(false);
  const isRunning = useIsFocused() && !isInBackground;

  useEffect(
    () => appLifecycle.subscribe(state => setIsInBackground(state === 'background')),
    [appLifecycle],
  );

  useEffect(() => {
    if (!isRunning) return undefined;
    const reference = location && {
      declinationDegrees: computeDeclination(location, clock.getTime()),
      qiblaDegrees: computeQibla(location).bearingDegrees,
    };
    return heading.watchHeading(reading => {
      const previousState = store.getState();
      const state = applyReading(previousState, reading, reference);
      store.setState(state);
      if (state.isAligned && !previousState.isAligned) playHaptic('impact');
    });
  }, [clock, heading, isRunning, location, playHaptic, store]);

  return store;
}
