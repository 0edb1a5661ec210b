'worklet';

import type { Point } from '../types';
import type { EdgeMap } from './edges';
import { computePoint, type Line } from '../geometry';
import { computeMoments, fitLine, type Moments } from './moments';

/** A straight run of edge pixels of equal polarity. */
export interface Segment {
  line: Line;
  start: Point;
  end: Point;
  moments: Moments;
  /** Grows with length and, far more slowly, with contrast. */
  salience: number;
}

/** Shorter runs are mostly texture, and their direction is unreliable. */
const MIN_SEGMENT_PIXEL_COUNT = 7;
/** cos 20°: accepts the gradient noise of a faint edge, and stops at a rounded corner. */
const MIN_LINK_ALIGNMENT = 0.94;
/** Keeps a faint page edge competitive with the shorter, darker edges of its print. */
const CONTRAST_EXPONENT = 0.3;
const NEIGHBOR_COUNT = 8;

/**
 * Writes the connected edge pixels that share a gradient direction to `queue`, clears them in
 * `isUnlinked`, and returns their count.
 */
function linkPixels(
  { normalX, normalY }: EdgeMap,
  seedIndex: number,
  isUnlinked: Uint8Array,
  neighborStrides: number[],
  queue: number[],
): number {
  let pixelCount = 1;
  let sumX = normalX[seedIndex];
  let sumY = normalY[seedIndex];
  queue[0] = seedIndex;
  isUnlinked[seedIndex] = 0;
  for (let queueIndex = 0; queueIndex < pixelCount; queueIndex++) {
    const pixelIndex = queue[queueIndex];
    for (let neighbor = 0; neighbor < NEIGHBOR_COUNT; neighbor++) {
      const index = pixelIndex + neighborStrides[neighbor];
      if (isUnlinked[index] === 0) continue;
      const alignment = (normalX[index] * sumX + normalY[index] * sumY) / pixelCount;
      if (alignment < MIN_LINK_ALIGNMENT) continue;
      isUnlinked[index] = 0;
      sumX += normalX[index];
      sumY += normalY[index];
      queue[pixelCount++] = index;
    }
  }
  return pixelCount;
}

function createSegment({ width, contrast }: EdgeMap, pixelIndices: number[]): Segment {
  const moments = computeMoments(pixelIndices, width);
  const line = fitLine(moments);
  // A thin edge has one pixel per step along its major axis.
  const length = moments.count / Math.max(Math.abs(line.direction.x), Math.abs(line.direction.y));
  let contrastSum = 0;
  for (const index of pixelIndices) contrastSum += contrast[index];
  return {
    line,
    start: computePoint(line, -length / 2, 0),
    end: computePoint(line, length / 2, 0),
    moments,
    salience:
      (length - MIN_SEGMENT_PIXEL_COUNT / 2) * (contrastSum / moments.count) ** CONTRAST_EXPONENT,
  };
}

export function findSegments(edges: EdgeMap): Segment[] {
  const { width, height, pixelIndices } = edges;
  const neighborStrides = [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];
  const edgeCount = pixelIndices.length;
  const isUnlinked = new Uint8Array(width * height);
  for (let edgeIndex = 0; edgeIndex < edgeCount; edgeIndex++)
    isUnlinked[pixelIndices[edgeIndex]] = 1;

  // Most runs are too short to keep, so they share one array.
  const queue: number[] = [];
  const segments: Segment[] = [];
  for (let edgeIndex = 0; edgeIndex < edgeCount; edgeIndex++) {
    const seedIndex = pixelIndices[edgeIndex];
    if (isUnlinked[seedIndex] === 0) continue;
    const pixelCount = linkPixels(edges, seedIndex, isUnlinked, neighborStrides, queue);
    if (pixelCount >= MIN_SEGMENT_PIXEL_COUNT)
      segments.push(createSegment(edges, queue.slice(0, pixelCount)));
  }
  return segments;
}
