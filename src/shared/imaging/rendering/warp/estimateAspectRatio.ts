'worklet';

import type { Corners, Size } from '../../types';
import { computeHomography } from './homography';

/** A phone's main camera (27 mm equivalent), in image diagonals. */
const TYPICAL_FOCAL_LENGTH = 0.63;
/** Focal lengths relative to the typical one: from an ultra-wide lens to a 3× telephoto. */
const MIN_ZOOM = 0.6;
const MAX_ZOOM = 3;
/**
 * Weight of the typical focal length: the variance of the cosine of a measured page corner
 * (about 0.01²) over the variance of the squared zoom (about 0.5²).
 */
const TYPICAL_ZOOM_WEIGHT = 0.0004;

/** A side of the page in camera space, at the typical focal length. Zoom multiplies `z`. */
interface SideVector {
  x: number;
  y: number;
  z: number;
}

function computeSideVectors(corners: Corners, photoSize: Size): SideVector[] {
  const matrix = computeHomography(corners);
  const focalLength = TYPICAL_FOCAL_LENGTH * Math.hypot(photoSize.width, photoSize.height);
  // The optical axis passes through the centre of the photo.
  return [0, 1].map(column => ({
    x: (matrix[column] - matrix[6 + column] / 2) * photoSize.width,
    y: (matrix[3 + column] - matrix[6 + column] / 2) * photoSize.height,
    z: matrix[6 + column] * focalLength,
  }));
}

function computeLength(side: SideVector, zoom: number): number {
  return Math.hypot(side.x, side.y, side.z * zoom);
}

/**
 * Solves for the zoom at which the sides are perpendicular. The equation is singular if two sides
 * are parallel in the photo, so it is regularised towards 1.
 */
function estimateZoom(top: SideVector, left: SideVector): number {
  const lengthProduct = computeLength(top, 1) * computeLength(left, 1);
  const depthTerm = (top.z * left.z) / lengthProduct;
  const cosine = (top.x * left.x + top.y * left.y) / lengthProduct + depthTerm;
  const squaredZoom = 1 - (depthTerm * cosine) / (depthTerm * depthTerm + TYPICAL_ZOOM_WEIGHT);
  return Math.min(MAX_ZOOM, Math.sqrt(Math.max(MIN_ZOOM * MIN_ZOOM, squaredZoom)));
}

/** Returns width / height of the physical rectangle that a pinhole camera projects to `corners`. */
export function estimateAspectRatio(corners: Corners, photoSize: Size): number {
  const [top, left] = computeSideVectors(corners, photoSize);
  const zoom = estimateZoom(top, left);
  return computeLength(top, zoom) / computeLength(left, zoom);
}
