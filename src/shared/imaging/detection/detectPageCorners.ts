'worklet';

import type { Corners } from '../types';
import { findCandidates, measureImageScale } from './candidates';
import { isConfident, measureInterior } from './confidence';
import { convertToFractions } from '../geometry';
import type { Planes } from './planes';
import { countBorderSides, getCorners } from './quadrilaterals';
import { selectBestCandidate, type Weights } from './ranking';

export interface DetectionModel {
  /** The number of lines to combine. The number of candidates grows with its fourth power. */
  lineCount: number;
  weights: Weights;
  /** The score above which a candidate with print on light paper counts as a page. */
  minPrintedScore: number;
}

/**
 * Returns the page's corners as fractions, or null without confidence. They are clockwise from any
 * corner, and may be slightly outside 0..1; `normalizeCorners` settles both.
 */
export function detectPageCorners(planes: Planes, model: DetectionModel): Corners | null {
  const scale = measureImageScale(planes);
  const best = selectBestCandidate(findCandidates(planes, model.lineCount), scale, model.weights);
  if (!best) return null;
  const corners = getCorners(best.sides);
  const { hasPrint, isLight } = measureInterior(planes, corners, scale.whiteLuma);
  const borderSideCount = countBorderSides(best.sides);
  const evidence = { score: best.score, borderSideCount, hasPrint, isLight };
  return isConfident(evidence, model.minPrintedScore) ? convertToFractions(corners, planes) : null;
}
