import { computeShapeScore, computeSideScore } from './weightedSums';
import { COLOR_WEIGHTS } from './weights';

function sumSquares(weights: Record<string, number>): number {
  return Object.values(weights).reduce((sum, weight) => sum + weight ** 2, 0);
}

it('counts each side feature once', () => {
  const { side } = COLOR_WEIGHTS;
  expect(computeSideScore(side, side)).toBeCloseTo(sumSquares(side), 8);
});

it('counts each shape feature once', () => {
  const { shape } = COLOR_WEIGHTS;
  expect(computeShapeScore(shape, shape)).toBeCloseTo(sumSquares(shape), 8);
});
