'worklet';

import { detectPhotoCorners } from '../detection';
import type { PhotoAnalysis } from '../types';
import type { DecodeFailure } from './codec/decodeImage';
import { readDetectionImages } from './readDetectionImages';
import type { SkiaApi } from './skiaScope';

export function analyzePhoto(skia: SkiaApi, photoBytes: Uint8Array): PhotoAnalysis | DecodeFailure {
  const images = readDetectionImages(skia, photoBytes);
  if ('failureReason' in images) return images;
  const corners = detectPhotoCorners(images.detectionImage, images.refinementImage);
  return { ...images.photoSize, corners };
}
