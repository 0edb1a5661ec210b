'worklet';

import type { SkImage } from '@shopify/react-native-skia';
import type { Size } from '../../types';
import {
  clearToWhite,
  createImage,
  drawResized,
  getImageSize,
  readCanvasPixels,
} from '../rasterImages';
import { runInSkiaScope, type SkiaScope } from '../skiaScope';
import { isJpeg, readStoredSize } from './imageFormats';

/** Admits a 50-megapixel photo (200 MB decoded) that the picker failed to reduce. */
const MAX_DECODED_PIXEL_COUNT = 52_000_000;

/** A value, not an exception, because an error loses its class between runtimes. */
export interface DecodeFailure {
  failureReason: string;
}

interface DecodedImage {
  image: SkImage;
  /** Upright size of the encoded image. */
  originalSize: Size;
}

/** The image is upright. Native Skia decodes it when it is drawn, and caches only a small one. */
function openLazyImage({ skia, track }: SkiaScope, bytes: Uint8Array): SkImage | null {
  // The native `Data.fromBytes` copies the whole buffer, ignoring `byteOffset` and `byteLength`.
  const exactBytes = bytes.byteLength === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
  const image = skia.Image.MakeImageFromEncoded(track(skia.Data.fromBytes(exactBytes)));
  return image === null ? null : track(image);
}

/** Decodes `bytes` once, upright and on white, at the size that `getTargetSize` returns. */
export function decodeImage(
  scope: SkiaScope,
  bytes: Uint8Array,
  getTargetSize: (originalSize: Size) => Size,
): DecodedImage | DecodeFailure {
  const storedSize = readStoredSize(bytes);
  if (storedSize === null) {
    return { failureReason: `${bytes.length} bytes are not a complete JPEG, PNG, WebP or GIF` };
  }
  const pixelCount = storedSize.width * storedSize.height;
  if (pixelCount > MAX_DECODED_PIXEL_COUNT) {
    return { failureReason: `pixelCount ${pixelCount} exceeds ${MAX_DECODED_PIXEL_COUNT}` };
  }

  return runInSkiaScope(scope.skia, decoderScope => {
    const lazyImage = openLazyImage(decoderScope, bytes);
    if (lazyImage === null) return { failureReason: 'MakeImageFromEncoded returned null' };
    const originalSize = getImageSize(lazyImage);
    const targetSize = getTargetSize(originalSize);
    let isDrawn = false;
    const image = createImage(scope, targetSize, canvas => {
      if (!isJpeg(bytes)) clearToWhite(canvas);
      drawResized(canvas, lazyImage, targetSize);
      // A failed decoder draws nothing, which leaves the canvas of a JPEG transparent.
      isDrawn = readCanvasPixels(canvas, { width: 1, height: 1 })[3] > 0;
    });
    return isDrawn ? { image, originalSize } : { failureReason: 'JPEG scan data is invalid' };
  });
}
