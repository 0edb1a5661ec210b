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
import { computeShapeScore, computeSideScore } from './weightedSums';

export interface Weights {
  side: SideFeatures;
  shape: ShapeFeatures;
}

interface ScoredSide {
  measurement: SideMeasurement;
  score: number;
}

export interface ScoredCandidate {
  sides: Quadrilateral;
  /** The log-odds of this candidate against "no page". */
  score: number;
}

/** Returns the candidate with the highest linear score, or null if `candidates` is empty. */
export function selectBestCandidate(
  candidates: Quadrilateral[],
  scale: ImageScale,
  weights: Weights,
): ScoredCandidate | null {
  // Many candidates share each side.
  const scoredSides = new Map<number, ScoredSide>();
  const scoreSide = (side: Side): ScoredSide => {
    const measurement = measureSide(side, scale);
    const scoredSide = {
      measurement,
      score: computeSideScore(measurement.features, weights.side),
    };
    scoredSides.set(side.index, scoredSide);
    return scoredSide;
  };

  const measurements: SideMeasurement[] = [];
  let best: ScoredCandidate | null = null;
  for (const candidate of candidates) {
    let score = 0;
    for (let index = 0; index < 4; index++) {
      const side = candidate[index];
      const scoredSide = scoredSides.get(side.index) ?? scoreSide(side);
      measurements[index] = scoredSide.measurement;
      score += scoredSide.score;
    }
    score += computeShapeScore(measureShape(candidate, measurements, scale), weights.shape);
    if (!best || score > best.score) best = { sides: candidate, score };
  }
  return best;
}
