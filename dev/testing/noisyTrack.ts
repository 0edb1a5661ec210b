import fc from 'fast-check';
import chunk from 'lodash-es/chunk';
import type { PlanePoint } from '../../src/entities/workout';
import type { TimedFix } from '../../src/features/record-route/model/fixRules';
import { getOffsetCoordinates } from '../samples/routes';

const REPORTED_ACCURACY_METERS = 5;
const MAX_SAMPLE = 2 ** 30;

export interface PositionNoise {
  /** The standard deviation on each axis. */
  scatterMeters: number;
  /** The time in which an error decays to 1/e. With 0, each fix has an independent error. */
  correlationSeconds: number;
}

/** Returns one error a second of a Gauss-Markov process, the usual model of a receiver's error. */
function generateErrors(noise: PositionNoise, count: number, seed: number): PlanePoint[] {
  const arbitrary = fc.noBias(fc.integer({ min: 1, max: MAX_SAMPLE }));
  const samples = fc.sample(arbitrary, { seed, numRuns: 2 * count });
  let error = { x: 0, y: 0 };
  return chunk(samples, 2).map(([radiusSample, angleSample], index) => {
    const decay = index === 0 ? 0 : Math.exp(-1 / noise.correlationSeconds);
    const deviationMeters = noise.scatterMeters * Math.sqrt(1 - decay ** 2);
    // The Box-Muller transform.
    const radius = deviationMeters * Math.sqrt(-2 * Math.log(radiusSample / MAX_SAMPLE));
    const angle = (2 * Math.PI * angleSample) / MAX_SAMPLE;
    error = {
      x: decay * error.x + radius * Math.cos(angle),
      y: decay * error.y + radius * Math.sin(angle),
    };
    return error;
  });
}

/** Returns a fix a second along `path`, with no speed and a reported accuracy of 5 m. */
export function generateNoisyTrack(
  path: PlanePoint[],
  noise: PositionNoise,
  seed: number,
): TimedFix[] {
  return generateErrors(noise, path.length, seed).map((error, second) => ({
    ...getOffsetCoordinates(path[second].x + error.x, path[second].y + error.y),
    time: second * 1000,
    elapsedMs: second * 1000,
    accuracyMeters: REPORTED_ACCURACY_METERS,
    speedMetersPerSecond: null,
  }));
}
