'worklet';

import type { SkImage } from '@shopify/react-native-skia';
import type { JpegImage, JpegOptions } from '../../types';
import { FORMAT_JPEG } from '../skiaEnums';

/** Below this quality, ringing starts to deform small print. */
const MIN_LEGIBLE_QUALITY = 25;
/** Each step removes about a tenth of the bytes of a text page. */
const QUALITY_STEP_RATIO = 0.8;

export function encodeJpeg(image: SkImage, options: JpegOptions): JpegImage {
  const targetByteCount = options.targetByteCount ?? Infinity;
  let quality = options.jpegQuality;
  let bytes = image.encodeToBytes(FORMAT_JPEG, quality);
  while (bytes.length > targetByteCount && quality > MIN_LEGIBLE_QUALITY) {
    quality = Math.max(MIN_LEGIBLE_QUALITY, Math.round(quality * QUALITY_STEP_RATIO));
    bytes = image.encodeToBytes(FORMAT_JPEG, quality);
  }
  return { width: image.width(), height: image.height(), bytes };
}
