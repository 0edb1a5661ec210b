'worklet';

import type { Quadrilateral } from './quadrilaterals';
import { measureShape, type ShapeFeatures } from './shapeFeatures';
import {
  measureSide,
  type ImageScale,
  type SideFeatures,
  type SideMeasurement,
} from './sideFeatures';
import type { Side } from './sides';

export interface Weights {
  side: SideFeatures;
  shape: ShapeFeatures;
}

interface ScoredSide {
  measurement: SideMeasurement;
  score: number;
}

/** Below 0, because near-duplicates share a page's probability, and a rough crop beats none. */
const MIN_SCORE = -2.5;

function computeWeightedSum<Name extends string>(
  features: Record<Name, number>,
  weights: Record<Name, number>,
): number {
  let sum = 0;
  for (const name in weights) sum += features[name] * weights[name];
  return sum;
}

/**
 * Returns the candidate with the highest linear score, or null if none exceeds `MIN_SCORE`. A score is
 * the log-odds of that candidate against "no page".
 */
export function selectBestCandidate(
  candidates: Quadrilateral[],
  scale: ImageScale,
  weights: Weights,
): Quadrilateral | null {
  // Many candidates share each side.
  const scoredSides = new Map<number, ScoredSide>();
  const scoreSide = (side: Side): ScoredSide => {
    const measurement = measureSide(side, scale);
    const scoredSide = {
      measurement,
      score: computeWeightedSum(measurement.features, weights.side),
    };
    scoredSides.set(side.index, scoredSide);
    return scoredSide;
  };

  let bestCandidate: Quadrilateral | null = null;
  let bestScore = MIN_SCORE;
  for (const candidate of candidates) {
    const measurements: SideMeasurement[] = [];
    let score = 0;
    for (const side of candidate) {
      const scoredSide = scoredSides.get(side.index) ?? scoreSide(side);
      measurements.push(scoredSide.measurement);
      score += scoredSide.score;
    }
    score += computeWeightedSum(measureShape(candidate, measurements, scale), weights.shape);
    if (score > bestScore) {
      bestCandidate = candidate;
      bestScore = score;
    }
  }
  return bestCandidate;
}
