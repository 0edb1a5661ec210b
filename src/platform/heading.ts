import { Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import type { HeadingService } from '../shared/services';

// iOS reports no error without a magnetometer or with Location Services off. It stays silent.
const FIRST_READING_TIMEOUT_MS = 3_000;

const IOS_THRESHOLD_DEGREES = 1;
// Android compares with the last heading of the previous watch, so with any higher threshold a
// phone at rest would give no first reading.
const ANDROID_THRESHOLD_DEGREES = 0;

interface HeadingEvent {
  heading: number;
  accuracy: number;
}

export const heading: HeadingService = {
  watchHeading(listener) {
    const isAndroid = Platform.OS === 'android';
    let isWatching = true;
    const timeout = setTimeout(reportUnavailable, FIRST_READING_TIMEOUT_MS);

    function reportUnavailable(): void {
      clearTimeout(timeout);
      if (isWatching) listener(null);
    }

    function reportReading(event: HeadingEvent): void {
      clearTimeout(timeout);
      // Android's `accuracy` is the constant 1.
      listener({ magneticDegrees: event.heading, errorDegrees: isAndroid ? null : event.accuracy });
    }

    async function startSensor(): Promise<void> {
      // `hasCompass` exists only on Android, where `start` succeeds without a magnetometer.
      if (isAndroid && !(await CompassHeading.hasCompass())) {
        reportUnavailable();
      } else if (isWatching) {
        const thresholdDegrees = isAndroid ? ANDROID_THRESHOLD_DEGREES : IOS_THRESHOLD_DEGREES;
        await CompassHeading.start(thresholdDegrees, reportReading);
      }
    }

    startSensor().catch(reportUnavailable);
    return () => {
      isWatching = false;
      clearTimeout(timeout);
      CompassHeading.stop();
    };
  },
};
