'worklet';

import { createBoundaries } from './boundaries';
import { findEdges } from './edges';
import { findLines } from './lines';
import { sampleGrid, type Planes } from './planes';
import { findQuadrilaterals, type Quadrilateral } from './quadrilaterals';
import type { ImageScale } from './sideFeatures';
import { findSides } from './sides';
import { computeQuantile } from './statistics';

const WHITE_GRID_SIZE = 16;
/** Falls on the paper of a small page, and below specular highlights. */
const WHITE_QUANTILE = 0.97;
/** Keeps relative brightness bounded in a nearly black image. */
const MIN_WHITE_LUMA = 32;

export function measureImageScale(planes: Planes): ImageScale {
  const { width, height, background } = planes;
  const whiteLuma = computeQuantile(
    sampleGrid(background, planes, WHITE_GRID_SIZE),
    WHITE_QUANTILE,
  );
  return {
    longSide: Math.max(width, height),
    area: width * height,
    center: { x: width / 2, y: height / 2 },
    whiteLuma: Math.max(whiteLuma, MIN_WHITE_LUMA),
  };
}

/** Returns the quadrilaterals that the image borders and the `lineCount` most salient lines form. */
export function findCandidates(planes: Planes, lineCount: number): Quadrilateral[] {
  const edges = findEdges(planes);
  const lines = findLines(edges, lineCount);
  const boundaries = createBoundaries(lines, planes, edges);
  const sides = findSides(boundaries, planes);
  return findQuadrilaterals(sides, boundaries.length);
}
