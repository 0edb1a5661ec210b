import type { StoreApi } from 'zustand';
import type { HeadingReading } from '../../../shared/services';
import { getTurnDegrees, isWithinAlignment, normalizeDegrees } from './bearings';

// Beyond half of a 45° sector, even the name of the direction may be wrong.
const MAX_CALIBRATED_ERROR_DEGREES = 22.5;

export interface CompassState {
  isUnavailable: boolean;
  /** In [0, 360). Null until the first reading. */
  headingDegrees: number | null;
  /** The heading without wrap-around, so that the dial animates from 359° to 360°, not to 0°. */
  unwrappedDegrees: number;
  /** The turn to the qibla. Null without a heading or a location. */
  turnDegrees: number | null;
  isAligned: boolean;
  needsCalibration: boolean;
}

export type CompassStore = StoreApi<CompassState>;

export interface CompassReference {
  declinationDegrees: number;
  qiblaDegrees: number;
}

export const INITIAL_COMPASS_STATE: CompassState = {
  isUnavailable: false,
  headingDegrees: null,
  unwrappedDegrees: 0,
  turnDegrees: null,
  isAligned: false,
  needsCalibration: false,
};

/** Without a `reference`, which needs a location, the heading stays magnetic. */
export function applyReading(
  state: CompassState,
  reading: HeadingReading | null,
  reference: CompassReference | null,
): CompassState {
  if (reading === null) return { ...INITIAL_COMPASS_STATE, isUnavailable: true };
  const declinationDegrees = reference?.declinationDegrees ?? 0;
  const headingDegrees = normalizeDegrees(reading.magneticDegrees + declinationDegrees);
  const turnDegrees = reference && getTurnDegrees(headingDegrees, reference.qiblaDegrees);
  return {
    isUnavailable: false,
    headingDegrees,
    unwrappedDegrees:
      state.unwrappedDegrees + getTurnDegrees(state.unwrappedDegrees, headingDegrees),
    turnDegrees,
    isAligned: turnDegrees !== null && isWithinAlignment(turnDegrees, state.isAligned),
    needsCalibration: (reading.errorDegrees ?? 0) > MAX_CALIBRATED_ERROR_DEGREES,
  };
}
