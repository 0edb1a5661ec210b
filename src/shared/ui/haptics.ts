import noop from 'lodash-es/noop';
import { createContext, useContext } from 'react';
import type { HapticEffect } from '../services';

type PlayHaptic = (effect: HapticEffect) => void;

/** Silent by default, because error screens render before the user's setting can be read. */
export const HapticsContext = createContext<PlayHaptic>(noop);

/** Returns a function that plays an effect, unless the user has switched haptics off. */
export function usePlayHaptic(): PlayHaptic {
  return useContext(HapticsContext);
}
