'worklet';

// The sums are written out because a loop over the feature names is six times slower on Hermes.
import type { ShapeFeatures } from './shapeFeatures';
import type { SideFeatures } from './sideFeatures';

export function computeSideScore(features: SideFeatures, weights: SideFeatures): number {
  return (
    features.imageBorder * weights.imageBorder +
    features.borderInk * weights.borderInk +
    features.borderBrightness * weights.borderBrightness +
    features.support * weights.support +
    features.squaredSupport * weights.squaredSupport +
    features.supportedLength * weights.supportedLength +
    features.lumaStrength * weights.lumaStrength +
    features.chromaStrength * weights.chromaStrength +
    features.polarity * weights.polarity +
    features.polarityConsistency * weights.polarityConsistency +
    features.cornerSupport * weights.cornerSupport +
    features.overrun * weights.overrun +
    features.longOverrun * weights.longOverrun +
    features.lumaStep * weights.lumaStep +
    features.chromaStep * weights.chromaStep +
    features.sameSurface * weights.sameSurface +
    features.saturationStep * weights.saturationStep +
    features.insideBrightness * weights.insideBrightness +
    features.outsideBrightness * weights.outsideBrightness +
    features.insideMarginInk * weights.insideMarginInk +
    features.outsideMarginInk * weights.outsideMarginInk +
    features.insideBodyInk * weights.insideBodyInk +
    features.outsideBodyInk * weights.outsideBodyInk +
    features.insideVariation * weights.insideVariation +
    features.outsideVariation * weights.outsideVariation
  );
}

export function computeShapeScore(features: ShapeFeatures, weights: ShapeFeatures): number {
  return (
    features.bias * weights.bias +
    features.area * weights.area +
    features.logArea * weights.logArea +
    features.elongation * weights.elongation +
    features.skew * weights.skew +
    features.minConvergence * weights.minConvergence +
    features.maxConvergence * weights.maxConvergence +
    features.oppositeBorders * weights.oppositeBorders +
    features.borderPrint * weights.borderPrint +
    features.borderStep * weights.borderStep +
    features.borderCorners * weights.borderCorners +
    features.adjacentBorders * weights.adjacentBorders +
    features.minSupport * weights.minSupport +
    features.minStep * weights.minStep +
    features.minStrength * weights.minStrength +
    features.rootInk * weights.rootInk +
    features.cutSides * weights.cutSides +
    features.centerDistance * weights.centerDistance +
    features.closedCorners * weights.closedCorners +
    features.marginLumaSpread * weights.marginLumaSpread +
    features.marginChromaSpread * weights.marginChromaSpread
  );
}
