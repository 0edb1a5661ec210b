import Geolocation, { type GeoError, type GeoPosition } from 'react-native-geolocation-service';
import type { LocationFailure, LocationResult, LocationService } from '../../shared/services';
import { startForegroundService, stopForegroundService } from './foregroundService';

const MAX_CACHED_FIX_AGE_MS = 10 * 60_000;
const NETWORK_TIMEOUT_MS = 5000;
// Without assistance data, a receiver needs at least 30 s to download the satellites' orbits.
const SATELLITE_TIMEOUT_MS = 60_000;
const WATCH_INTERVAL_MS = 1000;

const FAILURES_BY_CODE: Partial<Record<number, LocationFailure>> = { 1: 'denied', 3: 'timeout' };

function mapError({ code }: GeoError): LocationResult {
  return { status: FAILURES_BY_CODE[code] ?? 'unavailable' };
}

function mapPosition({ coords, timestamp, provider = 'gps' }: GeoPosition): LocationResult {
  const { latitude, longitude, accuracy, speed } = coords;
  // iOS marks an invalid value as negative. Android reports a missing speed as 0, and only its
  // 'gps' provider measures one.
  const hasSpeed = provider === 'gps' && speed !== null && speed >= 0;
  return {
    status: 'located',
    fix: {
      latitude,
      longitude,
      time: Math.round(timestamp),
      accuracyMeters: accuracy < 0 ? Infinity : accuracy,
      speedMetersPerSecond: hasSpeed ? speed : null,
    },
  };
}

function requestPosition(enableHighAccuracy: boolean, timeout: number): Promise<LocationResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      position => resolve(mapPosition(position)),
      error => resolve(mapError(error)),
      {
        forceLocationManager: true,
        maximumAge: MAX_CACHED_FIX_AGE_MS,
        enableHighAccuracy,
        timeout,
      },
    );
  });
}

export const location: LocationService = {
  async getCurrentPosition() {
    // Network positioning works indoors, and satellites work in airplane mode.
    const result = await requestPosition(false, NETWORK_TIMEOUT_MS);
    const isFinal = result.status === 'located' || result.status === 'denied';
    return isFinal ? result : requestPosition(true, SATELLITE_TIMEOUT_MS);
  },
  watchPosition(listener) {
    const watchId = Geolocation.watchPosition(
      position => listener(mapPosition(position)),
      error => listener(mapError(error)),
      {
        forceLocationManager: true,
        enableHighAccuracy: true,
        // With a filter, standing still could not be told from a lost signal.
        distanceFilter: 0,
        interval: WATCH_INTERVAL_MS,
        showsBackgroundLocationIndicator: true,
      },
    );
    return () => Geolocation.clearWatch(watchId);
  },
  startBackgroundTracking: startForegroundService,
  stopBackgroundTracking: stopForegroundService,
};
