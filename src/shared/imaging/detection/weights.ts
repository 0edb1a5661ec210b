'worklet';

import type { Weights } from './ranking';

export const COLOR_WEIGHTS: Weights = {
  side: {
    imageBorder: 1.5,
    borderInk: 0,
    borderBrightness: 0,
    support: 2,
    squaredSupport: 1,
    supportedLength: 1,
    lumaStrength: 0.5,
    chromaStrength: 1,
    polarity: 0.7,
    polarityConsistency: 0.3,
    cornerSupport: 0.5,
    overrun: -2.5,
    lumaStep: 0,
    chromaStep: 0.5,
    saturationStep: 0,
    insideBrightness: 1,
    outsideBrightness: 0,
    insideMarginInk: -2,
    outsideMarginInk: 0,
    insideBodyInk: 1.5,
    outsideBodyInk: -1,
    insideVariation: -1,
    outsideVariation: 0,
  },
  shape: {
    bias: -15,
    area: 0,
    logArea: 1,
    elongation: -1,
    skew: -3,
    minConvergence: -3,
    maxConvergence: -2,
    twoBorders: 0,
    minSupport: 1,
    closedCorners: 0.3,
    marginLumaSpread: -2,
    marginChromaSpread: -2,
  },
};

export const LUMA_WEIGHTS: Weights = COLOR_WEIGHTS;
