'worklet';

import { computeCrossProduct, computeDotProduct } from '../geometry';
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
  /** 1 if two opposite sides are image borders, as for a long receipt. */
  oppositeBorders: number;
  /** 1 if two adjacent sides are image borders, as for the corner of a table. */
  adjacentBorders: number;
  /** Number of corners at which an edge runs out of view. */
  borderCorners: number;
  /** Number of border sides times the print, and times `minStep`. A plank has little of either. */
  borderPrint: number;
  borderStep: number;
  /** Support of the weakest visible side. */
  minSupport: number;
  /** Luma step plus chroma step of the visible side that has the least. */
  minStep: number;
  /** The same for the strength of the edge itself. */
  minStrength: number;
  /** Square root of the ink beside the sides, so that sparse print counts almost like dense print. */
  rootInk: number;
  /** Number of sides that both neighbours run past, as they do at a fold or a printed rule. */
  cutSides: number;
  /** Squared distance from the image's centre, where a border is at 1. */
  centerDistance: number;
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

function computeCenterDistance(sides: Quadrilateral, { center }: ImageScale): number {
  const { start: first, end: second } = sides[0];
  const { start: third, end: fourth } = sides[2];
  const x = (first.point.x + second.point.x + third.point.x + fourth.point.x) / (4 * center.x) - 1;
  const y = (first.point.y + second.point.y + third.point.y + fourth.point.y) / (4 * center.y) - 1;
  return x * x + y * y;
}

/** `measurements` holds the measurement of each of `sides`, in the same order. */
export function measureShape(
  sides: Quadrilateral,
  measurements: SideMeasurement[],
  scale: ImageScale,
): ShapeFeatures {
  let skew = 0;
  let minSupport = 1;
  let minStep = 2;
  let minStrength = 2;
  let ink = 0;
  let borderCorners = 0;
  let print = 0;
  let cutSides = 0;
  let closedCorners = 0;
  let squaredLumaSpread = 0;
  let squaredChromaSpread = 0;
  for (let index = 0, previousIndex = 3; index < 4; previousIndex = index++) {
    const side = sides[index];
    const current = measurements[index];
    const previous = measurements[previousIndex];
    const next = measurements[(index + 1) % 4];
    const cosine = computeDotProduct(side.direction, sides[previousIndex].direction);
    const luma = current.inside.luma - previous.inside.luma;
    const blue = current.inside.blue - previous.inside.blue;
    const red = current.inside.red - previous.inside.red;
    skew += cosine * cosine;
    if (side.boundary.isImageBorder) {
      borderCorners += previous.endSupport + next.startSupport;
    } else {
      const step = current.features.lumaStep + current.features.chromaStep;
      const strength = current.features.lumaStrength + current.features.chromaStrength;
      if (step < minStep) minStep = step;
      if (strength < minStrength) minStrength = strength;
      if (side.support < minSupport) minSupport = side.support;
    }
    ink += current.inside.bodyInk;
    print += current.inside.bodyInk - current.inside.marginInk;
    cutSides += previous.endOverrun * next.startOverrun;
    closedCorners += previous.endSupport * current.startSupport;
    squaredLumaSpread += luma * luma;
    squaredChromaSpread += blue * blue + red * red;
  }
  const borderCount = countBorderSides(sides);
  const hasTwoBorders = borderCount === 2;
  const isSymmetric = sides[0].boundary.isImageBorder === sides[2].boundary.isImageBorder;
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
    oppositeBorders: hasTwoBorders && isSymmetric ? 1 : 0,
    adjacentBorders: hasTwoBorders && !isSymmetric ? 1 : 0,
    borderCorners,
    borderPrint: borderCount * print,
    borderStep: borderCount * minStep,
    minSupport,
    minStep,
    minStrength,
    rootInk: Math.sqrt(ink),
    cutSides,
    centerDistance: computeCenterDistance(sides, scale),
    closedCorners,
    marginLumaSpread: Math.sqrt(squaredLumaSpread) / scale.whiteLuma,
    marginChromaSpread: compressDifference(Math.sqrt(squaredChromaSpread / 4)),
  };
}
