'worklet';

import type { Point } from '../types';
import { averageBand, type Band } from './bandProfile';
import { CORNER_SAMPLE_COUNT } from './crossings';
import { measureOverrun } from './overrun';
import type { Side } from './sides';

/** Each feature is roughly in 0..1 or -1..1. A quadrilateral has the sum over its four sides. */
export type SideFeatures = {
  /** 1 for an image border, whose edge and outside features are 0. */
  imageBorder: number;
  /** Ink in the margin of an image border: the print runs out of view. */
  borderInk: number;
  /** Brightness beside an image border: the paper runs out of view. */
  borderBrightness: number;
  support: number;
  squaredSupport: number;
  /** Supported length as a fraction of the image's long side. */
  supportedLength: number;
  lumaStrength: number;
  chromaStrength: number;
  /** Positive if the inside of the edge is the brighter side. */
  polarity: number;
  polarityConsistency: number;
  /** Support just before the two corners. */
  cornerSupport: number;
  /** Support just past the two corners, where the edge of a page has ended. */
  overrun: number;
  /** The same over a longer distance, which chance alignments rarely cover. */
  longOverrun: number;
  /** Differences between the surfaces on either side. Both are 0 across a cable or a printed rule. */
  lumaStep: number;
  chromaStep: number;
  /** 1 without either step. It falls within a few levels, so it tells a fold from a faint edge. */
  sameSurface: number;
  /** Positive if the inside is more colourful than the outside. */
  saturationStep: number;
  insideBrightness: number;
  outsideBrightness: number;
  insideMarginInk: number;
  outsideMarginInk: number;
  insideBodyInk: number;
  outsideBodyInk: number;
  insideVariation: number;
  outsideVariation: number;
};

export interface SideMeasurement {
  features: SideFeatures;
  inside: Band;
  /** Support just after the start corner, and just before the end corner. */
  startSupport: number;
  endSupport: number;
  /** Support just before the start corner, and just after the end corner. */
  startOverrun: number;
  endOverrun: number;
}

/** The scales that make features independent of resolution and exposure. */
export interface ImageScale {
  longSide: number;
  area: number;
  center: Point;
  whiteLuma: number;
}

/** The difference in levels that maps to 0.5. */
const HALF_RESPONSE_LEVELS = 16;
/** The step from white paper to a white table. */
const FAINT_STEP_LEVELS = 4;
/** About a quarter of a page's side. */
const LONG_OVERRUN_SAMPLE_COUNT = 20;

/** Maps a difference in levels to -1..1. */
export function compressDifference(difference: number): number {
  return difference / ((difference < 0 ? -difference : difference) + HALF_RESPONSE_LEVELS);
}

export function measureSide(side: Side, scale: ImageScale): SideMeasurement {
  const { boundary, support } = side;
  const { edge } = boundary;
  const isForward = side.start.position < side.end.position;
  const lowCrossing = isForward ? side.start : side.end;
  const highCrossing = isForward ? side.end : side.start;
  const low = lowCrossing.sampleIndex;
  const high = highCrossing.sampleIndex;
  const lowSupport = lowCrossing.supportAfter;
  const highSupport = highCrossing.supportBefore;
  const overrun = measureOverrun(boundary, low, high, CORNER_SAMPLE_COUNT);
  const longOverrun = measureOverrun(boundary, low, high, LONG_OVERRUN_SAMPLE_COUNT);
  const inside = averageBand(isForward ? boundary.rightBand : boundary.leftBand, low, high);
  const outside = averageBand(isForward ? boundary.leftBand : boundary.rightBand, low, high);
  const polarity = (edge.polarity[high] - edge.polarity[low]) / (high - low);
  const lumaDifference = Math.abs(inside.luma - outside.luma);
  const chromaDifference = Math.hypot(inside.blue - outside.blue, inside.red - outside.red);
  const imageBorder = boundary.isImageBorder ? 1 : 0;
  const visibility = 1 - imageBorder;

  const features: SideFeatures = {
    imageBorder,
    borderInk: imageBorder * inside.marginInk,
    borderBrightness: (imageBorder * inside.luma) / scale.whiteLuma,
    support,
    squaredSupport: support * support,
    supportedLength: (support * side.length) / scale.longSide,
    lumaStrength: (edge.lumaStrength[high] - edge.lumaStrength[low]) / (high - low),
    chromaStrength: (edge.chromaStrength[high] - edge.chromaStrength[low]) / (high - low),
    polarity: isForward ? polarity : -polarity,
    polarityConsistency: Math.abs(polarity),
    cornerSupport: (lowSupport + highSupport) / 2,
    overrun: (overrun.low + overrun.high) / 2,
    longOverrun: (longOverrun.low + longOverrun.high) / 2,
    lumaStep: visibility * compressDifference(lumaDifference),
    chromaStep: visibility * compressDifference(chromaDifference),
    sameSurface: visibility / (1 + (lumaDifference + chromaDifference) / FAINT_STEP_LEVELS),
    saturationStep:
      visibility *
      compressDifference(
        Math.hypot(inside.blue, inside.red) - Math.hypot(outside.blue, outside.red),
      ),
    insideBrightness: inside.luma / scale.whiteLuma,
    outsideBrightness: (visibility * outside.luma) / scale.whiteLuma,
    insideMarginInk: inside.marginInk,
    outsideMarginInk: visibility * outside.marginInk,
    insideBodyInk: inside.bodyInk,
    outsideBodyInk: visibility * outside.bodyInk,
    insideVariation: inside.variation,
    outsideVariation: visibility * outside.variation,
  };
  return {
    features,
    inside,
    startSupport: isForward ? lowSupport : highSupport,
    endSupport: isForward ? highSupport : lowSupport,
    startOverrun: isForward ? overrun.low : overrun.high,
    endOverrun: isForward ? overrun.high : overrun.low,
  };
}
