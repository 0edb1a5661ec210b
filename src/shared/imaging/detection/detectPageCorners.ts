'worklet';

import type { Corners } from '../types';
import { findCandidates, measureImageScale } from './candidates';
import { containsPrint } from './containsPrint';
import { convertToFractions } from './geometry';
import type { Planes } from './planes';
import { countBorderSides, getCorners } from './quadrilaterals';
import { selectBestCandidate, type Weights } from './ranking';

export interface DetectionModel {
  /** The number of lines to combine. The number of candidates grows with its fourth power. */
  lineCount: number;
  weights: Weights;
}

/**
 * Returns the page's corners as fractions, or null without confidence. They are clockwise from any
 * corner, and may be slightly outside 0..1; `normalizeCorners` settles both.
 */
export function detectPageCorners(planes: Planes, model: DetectionModel): Corners | null {
  const candidates = findCandidates(planes, model.lineCount);
  const page = selectBestCandidate(candidates, measureImageScale(planes), model.weights);
  if (!page) return null;
  const corners = getCorners(page);
  // With only two edges in view, print is all that tells a page from a plank.
  if (countBorderSides(page) > 1 && !containsPrint(planes, corners)) return null;
  return convertToFractions(corners, planes);
}
