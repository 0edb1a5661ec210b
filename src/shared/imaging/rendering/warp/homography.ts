'worklet';

import type { Corners, Point } from '../../types';

/** A row-major 3 × 3 projective matrix, as Skia takes it. */
export type Homography = number[];

/** Maps the corners of the unit square, clockwise from the origin, to `corners`. */
export function computeHomography(corners: Corners): Homography {
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  const right = { x: topRight.x - bottomRight.x, y: topRight.y - bottomRight.y };
  const bottom = { x: bottomLeft.x - bottomRight.x, y: bottomLeft.y - bottomRight.y };
  const skew = { x: topLeft.x - topRight.x - bottom.x, y: topLeft.y - topRight.y - bottom.y };
  const determinant = right.x * bottom.y - bottom.x * right.y;
  if (determinant === 0) throw new RangeError(`corners ${JSON.stringify(corners)} are collinear`);
  const perspectiveX = (skew.x * bottom.y - bottom.x * skew.y) / determinant;
  const perspectiveY = (right.x * skew.y - skew.x * right.y) / determinant;
  return [
    topRight.x * (1 + perspectiveX) - topLeft.x,
    bottomLeft.x * (1 + perspectiveY) - topLeft.x,
    topLeft.x,
    topRight.y * (1 + perspectiveX) - topLeft.y,
    bottomLeft.y * (1 + perspectiveY) - topLeft.y,
    topLeft.y,
    perspectiveX,
    perspectiveY,
    1,
  ];
}

export function invertHomography(matrix: Homography): Homography {
  const getElement = (row: number, column: number): number => matrix[(row % 3) * 3 + (column % 3)];
  const adjugate = matrix.map((_, index) => {
    const row = index % 3;
    const column = Math.floor(index / 3);
    return (
      getElement(row + 1, column + 1) * getElement(row + 2, column + 2) -
      getElement(row + 1, column + 2) * getElement(row + 2, column + 1)
    );
  });
  const determinant = matrix[0] * adjugate[0] + matrix[1] * adjugate[3] + matrix[2] * adjugate[6];
  return adjugate.map(element => element / determinant);
}

export function projectPoint(matrix: Homography, x: number, y: number): Point {
  const depth = matrix[6] * x + matrix[7] * y + matrix[8];
  return {
    x: (matrix[0] * x + matrix[1] * y + matrix[2]) / depth,
    y: (matrix[3] * x + matrix[4] * y + matrix[5]) / depth,
  };
}
