'worklet';

import { limitPixelCount, scaleSize } from '../sizes';
import type { Corners, Point, Rotation, Size } from '../../types';
import { estimateAspectRatio } from './estimateAspectRatio';
import { computeHomography, projectPoint } from './homography';

/** Fraction cut from each side (1.7 mm across A4). It covers corner error and slight curl. */
const EDGE_INSET = 0.008;
/** A corner within this fraction of the photo's border lies on that border. */
const BORDER_TOLERANCE = 0.001;

function isPhotoCorner({ x, y }: Point): boolean {
  return Math.min(x, 1 - x) <= BORDER_TOLERANCE && Math.min(y, 1 - y) <= BORDER_TOLERANCE;
}

/** Moves the sides inwards, so that no background remains. The whole photo is left as it is. */
export function insetCorners(corners: Corners): Corners {
  if (corners.every(isPhotoCorner)) return corners;
  const matrix = computeHomography(corners);
  return [
    projectPoint(matrix, EDGE_INSET, EDGE_INSET),
    projectPoint(matrix, 1 - EDGE_INSET, EDGE_INSET),
    projectPoint(matrix, 1 - EDGE_INSET, 1 - EDGE_INSET),
    projectPoint(matrix, EDGE_INSET, 1 - EDGE_INSET),
  ];
}

/** Reorders `corners` to start with the one that is at the top left after `rotation`. */
export function rotateCorners(corners: Corners, rotation: Rotation): Corners {
  const getCorner = (index: number): Point => corners[(index + 4 - rotation / 90) % 4];
  return [getCorner(0), getCorner(1), getCorner(2), getCorner(3)];
}

/**
 * Returns the size, in true proportions, that preserves the resolution of the side nearest to the
 * camera, with no more pixels than the photo has.
 */
export function computePageSize(corners: Corners, photoSize: Size): Size {
  const [top, right, bottom, left] = corners.map((start, index) => {
    const end = corners[(index + 1) % 4];
    return Math.hypot((end.x - start.x) * photoSize.width, (end.y - start.y) * photoSize.height);
  });
  const aspectRatio = estimateAspectRatio(corners, photoSize);
  const height = Math.max(left, right, top / aspectRatio, bottom / aspectRatio);
  const pageSize = scaleSize({ width: aspectRatio, height: 1 }, height);
  return limitPixelCount(pageSize, photoSize.width * photoSize.height);
}
