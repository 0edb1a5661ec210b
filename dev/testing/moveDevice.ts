import { getOffsetCoordinates } from '../samples/routes';
import type { TestDevice } from './testDevice';

const STEP_METERS = 100;
const STEP_DURATION_MS = 30_000;

/** Reports a fix every 100 m on a line due north, both ends included, at 5:00 minutes a kilometre. */
export function moveDevice(
  { clock, location }: TestDevice,
  startMeters: number,
  endMeters: number,
): void {
  for (let meters = startMeters; meters <= endMeters; meters += STEP_METERS) {
    if (meters > startMeters) clock.advanceTime(STEP_DURATION_MS);
    const fix = {
      ...getOffsetCoordinates(0, meters),
      time: clock.getTime(),
      accuracyMeters: 5,
      speedMetersPerSecond: 3.3,
    };
    location.emitResult({ status: 'located', fix });
  }
}
