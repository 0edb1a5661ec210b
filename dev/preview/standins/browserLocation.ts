import type { LocationResult, LocationService } from '../../../src/shared/services';
import { createLoopRoute } from '../../samples/routes';
import { previewSettings } from '../previewSettings';

const FIX_INTERVAL_MS = 1000;
const SPEEDS_METERS_PER_SECOND = { running: 3.1, cycling: 7.2, standing: 0 };
const getRunCoordinates = createLoopRoute(6000);
const getRideCoordinates = createLoopRoute(24_000, 4);

/** The position depends only on the time, so the replay continues across a reload. */
function readLocation(): LocationResult {
  const { blockedPermissions, gps } = previewSettings.getState();
  if (blockedPermissions.includes('location')) return { status: 'denied' };
  if (gps === 'switched off') return { status: 'unavailable' };
  if (gps === 'no signal') return { status: 'timeout' };

  const time = Date.now();
  const speedMetersPerSecond = SPEEDS_METERS_PER_SECOND[gps];
  // The sine varies the pace by 6%, so that splits differ.
  const seconds = time / 1000 + 12 * Math.sin(time / 200_000);
  const getCoordinates = gps === 'cycling' ? getRideCoordinates : getRunCoordinates;
  const coordinates = getCoordinates(seconds * speedMetersPerSecond);
  return {
    status: 'located',
    fix: { ...coordinates, time, accuracyMeters: 5, speedMetersPerSecond },
  };
}

export const browserLocation: LocationService = {
  getCurrentPosition: async () => readLocation(),
  watchPosition(listener) {
    const intervalId = setInterval(() => listener(readLocation()), FIX_INTERVAL_MS);
    return () => clearInterval(intervalId);
  },
  startBackgroundTracking: () => Promise.resolve(),
  stopBackgroundTracking: () => Promise.resolve(),
};
