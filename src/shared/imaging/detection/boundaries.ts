'worklet';

import { buildBandProfile, type BandProfile } from './bandProfile';
import { buildEdgeProfile, type EdgeProfile } from './edgeProfile';
import type { EdgeMaps } from './edges';
import { createLine, getRectangleCorners, type Line } from '../geometry';
import { sampleLine } from './lineSampling';
import type { Planes } from './planes';

/** A line that may carry a side of the page, with the measurements along it. */
export interface Boundary extends Line {
  /** An image border stands in for a side that is out of view. */
  isImageBorder: boolean;
  sampleCount: number;
  edge: EdgeProfile;
  leftBand: BandProfile;
  rightBand: BandProfile;
}

function createBoundary(
  line: Line,
  planes: Planes,
  edges: EdgeMaps,
  isImageBorder: boolean,
): Boundary {
  const sampledLine = sampleLine(line, planes);
  const { origin, direction, pixelIndices, rightStride, leftClearances, rightClearances } =
    sampledLine;
  return {
    origin,
    direction,
    isImageBorder,
    sampleCount: pixelIndices.length,
    edge: buildEdgeProfile(sampledLine, edges),
    leftBand: buildBandProfile(sampledLine, planes, -rightStride, leftClearances),
    rightBand: buildBandProfile(sampledLine, planes, rightStride, rightClearances),
  };
}

/** Returns a boundary for each of the four image borders, clockwise, then for each of `lines`. */
export function createBoundaries(lines: Line[], planes: Planes, edges: EdgeMaps): Boundary[] {
  const corners = getRectangleCorners({ width: planes.width - 1, height: planes.height - 1 });
  const borders = corners.map((corner, index) => createLine(corner, corners[(index + 1) % 4]));
  return borders
    .concat(lines)
    .map((line, index) => createBoundary(line, planes, edges, index < borders.length));
}
