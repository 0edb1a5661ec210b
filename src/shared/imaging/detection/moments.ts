'worklet';

import type { Line } from '../geometry';

/** Coordinate sums of a set of pixels. Two sets are merged and refitted in constant time. */
export interface Moments {
  count: number;
  sumX: number;
  sumY: number;
  sumXX: number;
  sumXY: number;
  sumYY: number;
}

export function computeMoments(pixelIndices: number[], imageWidth: number): Moments {
  const moments = { count: pixelIndices.length, sumX: 0, sumY: 0, sumXX: 0, sumXY: 0, sumYY: 0 };
  for (const index of pixelIndices) {
    const y = (index / imageWidth) | 0;
    const x = index - y * imageWidth;
    moments.sumX += x;
    moments.sumY += y;
    moments.sumXX += x * x;
    moments.sumXY += x * y;
    moments.sumYY += y * y;
  }
  return moments;
}

export function addMoments(first: Moments, second: Moments): Moments {
  return {
    count: first.count + second.count,
    sumX: first.sumX + second.sumX,
    sumY: first.sumY + second.sumY,
    sumXX: first.sumXX + second.sumXX,
    sumXY: first.sumXY + second.sumXY,
    sumYY: first.sumYY + second.sumYY,
  };
}

/** Returns the total least squares line, with its origin at the centroid. */
export function fitLine({ count, sumX, sumY, sumXX, sumXY, sumYY }: Moments): Line {
  const x = sumX / count;
  const y = sumY / count;
  const varianceX = sumXX / count - x * x;
  const varianceY = sumYY / count - y * y;
  const covariance = sumXY / count - x * y;
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  return { origin: { x, y }, direction: { x: Math.cos(angle), y: Math.sin(angle) } };
}
