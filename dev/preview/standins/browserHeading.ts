import type { HeadingReading, HeadingService } from '../../../src/shared/services';
import { previewSettings } from '../previewSettings';

const READING_INTERVAL_MS = 100;
const TURN_DEGREES_PER_MS = 0.012;

function getReading(): HeadingReading | null {
  const readingsBySetting = {
    turning: { magneticDegrees: (performance.now() * TURN_DEGREES_PER_MS) % 360, errorDegrees: 10 },
    east: { magneticDegrees: 83, errorDegrees: 10 },
    'south-east': { magneticDegrees: 118, errorDegrees: 10 },
    uncalibrated: { magneticDegrees: 310, errorDegrees: 45 },
    'no sensor': null,
  };
  return readingsBySetting[previewSettings.getState().compass];
}

export const browserHeading: HeadingService = {
  watchHeading(listener) {
    const interval = setInterval(() => listener(getReading()), READING_INTERVAL_MS);
    return () => clearInterval(interval);
  },
};
