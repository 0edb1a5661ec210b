'worklet';

import type { JpegImage, JpegOptions } from '../types';
import { decodeImage, type DecodeFailure } from './codec/decodeImage';
import { encodeJpeg } from './codec/encodeJpeg';
import { limitPixelCount } from './sizes';
import { runInSkiaScope, type SkiaApi } from './skiaScope';

export function resizeImage(
  skia: SkiaApi,
  imageBytes: Uint8Array,
  options: JpegOptions,
): JpegImage | DecodeFailure {
  return runInSkiaScope(skia, scope => {
    const decoded = decodeImage(scope, imageBytes, size =>
      limitPixelCount(size, options.maxPixelCount),
    );
    return 'failureReason' in decoded ? decoded : encodeJpeg(decoded.image, options, 'picture');
  });
}
