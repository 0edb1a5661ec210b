'worklet';

import type { Size } from '../types';
import { computePoint, type Line } from '../geometry';

/** A line clipped to the image, with its origin at the first sample. */
export interface SampledLine extends Line {
  /** The pixel of each sample. */
  pixelIndices: Int32Array;
  /** The index difference to the next pixel on the right, along the axis nearest the normal. */
  rightStride: number;
  /** For each sample, the number of strides from it to the image border. */
  rightClearances: Int32Array;
  leftClearances: Int32Array;
}

/** Adjacent pixels of an edge carry nearly the same information. */
export const SAMPLE_SPACING_PX = 2;

/** Returns the range of positions for which `origin + position * direction` is in a pixel of the axis. */
function clipToAxis(
  origin: number,
  direction: number,
  pixelCount: number,
): { start: number; end: number } {
  if (direction === 0) return { start: -Infinity, end: Infinity };
  const first = -origin / direction;
  const second = (pixelCount - 1 - origin) / direction;
  return { start: Math.min(first, second), end: Math.max(first, second) };
}

export function sampleLine(line: Line, { width, height }: Size): SampledLine {
  const { direction } = line;
  const rangeX = clipToAxis(line.origin.x, direction.x, width);
  const rangeY = clipToAxis(line.origin.y, direction.y, height);
  const startPosition = Math.max(rangeX.start, rangeY.start);
  const length = Math.min(rangeX.end, rangeY.end) - startPosition;
  const origin = computePoint(line, startPosition, 0);
  const isHorizontal = Math.abs(direction.x) > Math.abs(direction.y);
  const rightStride = isHorizontal ? Math.sign(direction.x) * width : -Math.sign(direction.y);

  // `length` is NaN for the border of an image that is one pixel wide.
  const sampleCount = length >= 0 ? Math.floor(length / SAMPLE_SPACING_PX) + 1 : 0;
  const pixelIndices = new Int32Array(sampleCount);
  const lowerClearances = new Int32Array(sampleCount);
  const upperClearances = new Int32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    const position = index * SAMPLE_SPACING_PX;
    const x = (origin.x + direction.x * position + 0.5) | 0;
    const y = (origin.y + direction.y * position + 0.5) | 0;
    pixelIndices[index] = y * width + x;
    lowerClearances[index] = isHorizontal ? y : x;
    upperClearances[index] = isHorizontal ? height - 1 - y : width - 1 - x;
  }
  return {
    origin,
    direction,
    pixelIndices,
    rightStride,
    rightClearances: rightStride > 0 ? upperClearances : lowerClearances,
    leftClearances: rightStride > 0 ? lowerClearances : upperClearances,
  };
}
