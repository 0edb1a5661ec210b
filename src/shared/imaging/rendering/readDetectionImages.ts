'worklet';

import { DETECTION_DIMENSION, REFINEMENT_DIMENSION } from '../detection';
import type { RgbaImage, Size } from '../types';
import { decodeImage, type DecodeFailure } from './codec/decodeImage';
import { getImageSize, readReducedPixels } from './rasterImages';
import { limitLongSide } from './sizes';
import { runInSkiaScope, type SkiaApi } from './skiaScope';

interface DetectionImages {
  photoSize: Size;
  detectionImage: RgbaImage;
  refinementImage: RgbaImage;
}

/** Returns the two upright, area-averaged reductions that `detectPhotoCorners` takes. */
export function readDetectionImages(
  skia: SkiaApi,
  photoBytes: Uint8Array,
): DetectionImages | DecodeFailure {
  return runInSkiaScope(skia, scope => {
    const photo = decodeImage(scope, photoBytes, size => limitLongSide(size, REFINEMENT_DIMENSION));
    if ('failureReason' in photo) return photo;
    const detectionSize = limitLongSide(photo.originalSize, DETECTION_DIMENSION);
    return {
      photoSize: photo.originalSize,
      detectionImage: readReducedPixels(scope, photo.image, detectionSize),
      refinementImage: readReducedPixels(scope, photo.image, getImageSize(photo.image)),
    };
  });
}
