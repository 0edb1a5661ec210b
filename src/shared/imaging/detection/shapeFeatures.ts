'worklet';

import { computeCrossProduct, computeDotProduct } from './geometry';
import { countBorderSides, type Quadrilateral } from './quadrilaterals';
import { compressDifference, type ImageScale, type SideMeasurement } from './sideFeatures';

/** The features that depend on more than one side. */
export type ShapeFeatures = {
  /** Always 1. Its weight sets the score of "no page" to 0. */
  bias: number;
  /** Fraction of the image's area. */
  area: number;
  logArea: number;
  /** Squared logarithm of the aspect ratio. */
  elongation: number;
  /** Sum of the squared cosines of the corner angles. */
  skew: number;
  /** Sine of the angle between opposite sides, for the more and the less parallel pair. */
  minConvergence: number;
  maxConvergence: number;
  /** 1 if two sides are image borders. */
  twoBorders: number;
  /** Support of the weakest visible side. */
  minSupport: number;
  /** Number of corners that both of their edges reach. */
  closedCorners: number;
  /** Differences between the margins of adjacent sides. One sheet has one colour. */
  marginLumaSpread: number;
  marginChromaSpread: number;
};

function computeArea(sides: Quadrilateral): number {
  const firstHalf =
    sides[0].length * sides[1].length * computeCrossProduct(sides[0].direction, sides[1].direction);
  const secondHalf =
    sides[2].length * sides[3].length * computeCrossProduct(sides[2].direction, sides[3].direction);
  return (firstHalf + secondHalf) / 2;
}

/** `measurements` holds the measurement of each of `sides`, in the same order. */
export function measureShape(
  sides: Quadrilateral,
  measurements: SideMeasurement[],
  scale: ImageScale,
): ShapeFeatures {
  let skew = 0;
  let minSupport = 1;
  let closedCorners = 0;
  let squaredLumaSpread = 0;
  let squaredChromaSpread = 0;
  for (let index = 0, previousIndex = 3; index < 4; previousIndex = index++) {
    const side = sides[index];
    const current = measurements[index];
    const previous = measurements[previousIndex];
    const cosine = computeDotProduct(side.direction, sides[previousIndex].direction);
    const luma = current.inside.luma - previous.inside.luma;
    const blue = current.inside.blue - previous.inside.blue;
    const red = current.inside.red - previous.inside.red;
    skew += cosine * cosine;
    if (side.support < minSupport && !side.boundary.isImageBorder) minSupport = side.support;
    closedCorners += previous.endSupport * current.startSupport;
    squaredLumaSpread += luma * luma;
    squaredChromaSpread += blue * blue + red * red;
  }
  const area = computeArea(sides) / scale.area;
  const logAspectRatio = Math.log(
    (sides[0].length + sides[2].length) / (sides[1].length + sides[3].length),
  );
  const firstSine = Math.abs(computeCrossProduct(sides[0].direction, sides[2].direction));
  const secondSine = Math.abs(computeCrossProduct(sides[1].direction, sides[3].direction));
  return {
    bias: 1,
    area,
    logArea: Math.log(area),
    elongation: logAspectRatio * logAspectRatio,
    skew,
    minConvergence: firstSine < secondSine ? firstSine : secondSine,
    maxConvergence: firstSine < secondSine ? secondSine : firstSine,
    twoBorders: countBorderSides(sides) === 2 ? 1 : 0,
    minSupport,
    closedCorners,
    marginLumaSpread: Math.sqrt(squaredLumaSpread) / scale.whiteLuma,
    marginChromaSpread: compressDifference(Math.sqrt(squaredChromaSpread / 4)),
  };
}
