'worklet';

import { averageBand, type Band } from './bandProfile';
import type { Boundary } from './boundaries';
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
  /** Differences between the surfaces on either side. Both are 0 across a cable or a printed rule. */
  lumaStep: number;
  chromaStep: number;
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
}

/** The scales that make features independent of resolution and exposure. */
export interface ImageScale {
  longSide: number;
  area: number;
  whiteLuma: number;
}

/** Long enough to reach past the rounded corner of a card. */
const CORNER_SAMPLE_COUNT = 6;
/** The difference in levels that maps to 0.5. */
const HALF_RESPONSE_LEVELS = 16;

/** Maps a difference in levels to -1..1. */
export function compressDifference(difference: number): number {
  return difference / ((difference < 0 ? -difference : difference) + HALF_RESPONSE_LEVELS);
}

/** Returns the support of `CORNER_SAMPLE_COUNT` samples from `startIndex`; those out of view have none. */
function measureWindowSupport({ edge, sampleCount }: Boundary, startIndex: number): number {
  const endIndex = startIndex + CORNER_SAMPLE_COUNT;
  if (endIndex <= 0 || startIndex >= sampleCount) return 0;
  const endSum = edge.support[endIndex < sampleCount ? endIndex : sampleCount];
  return (endSum - edge.support[startIndex > 0 ? startIndex : 0]) / CORNER_SAMPLE_COUNT;
}

export function measureSide(side: Side, scale: ImageScale): SideMeasurement {
  const { boundary, support } = side;
  const { edge } = boundary;
  const isForward = side.start.position < side.end.position;
  const low = isForward ? side.start.sampleIndex : side.end.sampleIndex;
  const high = isForward ? side.end.sampleIndex : side.start.sampleIndex;
  const inside = averageBand(isForward ? boundary.rightBand : boundary.leftBand, low, high);
  const outside = averageBand(isForward ? boundary.leftBand : boundary.rightBand, low, high);
  const polarity = (edge.polarity[high] - edge.polarity[low]) / (high - low);
  const lowSupport = measureWindowSupport(boundary, low);
  const highSupport = measureWindowSupport(boundary, high - CORNER_SAMPLE_COUNT);
  // One sample is skipped past each corner, since blur extends an edge that far.
  const lowOverrun = measureWindowSupport(boundary, low - 1 - CORNER_SAMPLE_COUNT);
  const highOverrun = measureWindowSupport(boundary, high + 1);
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
    overrun: (lowOverrun + highOverrun) / 2,
    lumaStep: visibility * compressDifference(Math.abs(inside.luma - outside.luma)),
    chromaStep:
      visibility *
      compressDifference(Math.hypot(inside.blue - outside.blue, inside.red - outside.red)),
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
  };
}
