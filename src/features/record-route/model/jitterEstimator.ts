import type { LocationFix } from '../../../shared/services';
import { measureMeters } from './fixRules';

// The median of this many is steady, and a corner or a single jump does not move it.
const MAX_RESIDUAL_COUNT = 21;
// A wrong first fix raises one residual, which must not be the median.
const MIN_RESIDUAL_COUNT = 3;

/** Returns the distance of `middle` from where a constant velocity from `start` to `end` puts it. */
function measureResidualMeters([start, middle, end]: LocationFix[]): number {
  const ratio = (middle.time - start.time) / (end.time - start.time);
  const residualMeters = measureMeters(middle, {
    latitude: start.latitude + ratio * (end.latitude - start.latitude),
    longitude: start.longitude + ratio * (end.longitude - start.longitude),
  });
  // Scaled to one fix a second: a random walk spreads with the square root of time.
  const intervalSeconds = (end.time - start.time) / 2000;
  return residualMeters / Math.sqrt(Math.max(1, intervalSeconds));
}

/** Measures how far fixes scatter around a steady course, whatever accuracy they report. */
export class JitterEstimator {
  private recentFixes: LocationFix[] = [];
  private residualsMeters: number[] = [];

  addFix(fix: LocationFix): void {
    const isInOrder = this.recentFixes.every(({ time }) => time < fix.time);
    this.recentFixes = isInOrder ? [...this.recentFixes.slice(-2), fix] : [fix];
    if (this.recentFixes.length < 3) return;
    const residualMeters = measureResidualMeters(this.recentFixes);
    this.residualsMeters = [...this.residualsMeters, residualMeters].slice(-MAX_RESIDUAL_COUNT);
  }

  getJitterMeters(): number {
    if (this.residualsMeters.length < MIN_RESIDUAL_COUNT) return 0;
    const sortedMeters = [...this.residualsMeters].sort((first, second) => first - second);
    return sortedMeters[Math.floor(sortedMeters.length / 2)];
  }
}
