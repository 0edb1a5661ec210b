'worklet';

import type { Corners, RgbaImage } from '../types';
import { detectPageCorners, type DetectionModel } from './detectPageCorners';
import { isFlatScan } from './flatScan';
import { normalizeCorners, WHOLE_PHOTO_CORNERS } from '../geometry';
import { createColorPlanes } from './planes';
import { refineCorners } from './refineCorners';
import { COLOR_WEIGHTS } from './weights';

/** Long side of `refinementImage` in pixels. */
export const REFINEMENT_DIMENSION = 1024;

/** Nearly every photo has a page, and a rough crop beats none, so `minPrintedScore` is low. */
export const PHOTO_MODEL: DetectionModel = {
  lineCount: 34,
  weights: COLOR_WEIGHTS,
  minPrintedScore: -7,
};

/** `detectPhotoCorners` with `model` as a parameter, which cross-validation varies. */
export function detectCornersWithModel(
  detectionImage: RgbaImage,
  refinementImage: RgbaImage,
  model: DetectionModel,
): Corners | null {
  const planes = createColorPlanes(detectionImage);
  if (isFlatScan(planes)) return WHOLE_PHOTO_CORNERS;
  const corners = detectPageCorners(planes, model);
  return corners && normalizeCorners(refineCorners(refinementImage, corners), refinementImage);
}

/**
 * Returns the convex corners of the page in a photo, the image's corners for a flat scan, or null
 * without confidence. Both images are reductions of the same upright photo.
 */
export function detectPhotoCorners(
  detectionImage: RgbaImage,
  refinementImage: RgbaImage,
): Corners | null {
  return detectCornersWithModel(detectionImage, refinementImage, PHOTO_MODEL);
}
