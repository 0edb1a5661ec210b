'worklet';

import type { SkImage } from '@shopify/react-native-skia';
import type { JpegImage, JpegOptions } from '../../types';
import { FORMAT_JPEG } from '../skiaEnums';

type ImageContent = 'text' | 'picture';

/** Each step saves about a tenth of the bytes. At these values, white quantises to exactly 255. */
const FALLBACK_QUALITIES = [70, 50, 40, 30, 21, 17, 14, 11];
/** Dark text on pure white stays legible far below the quality at which gradients show bands. */
const MIN_QUALITIES: Record<ImageContent, number> = { text: 11, picture: 30 };

export function encodeJpeg(image: SkImage, options: JpegOptions, content: ImageContent): JpegImage {
  const targetByteCount = options.targetByteCount ?? Infinity;
  let bytes = image.encodeToBytes(FORMAT_JPEG, options.jpegQuality);
  for (const quality of FALLBACK_QUALITIES) {
    if (bytes.length <= targetByteCount || quality < MIN_QUALITIES[content]) break;
    if (quality < options.jpegQuality) bytes = image.encodeToBytes(FORMAT_JPEG, quality);
  }
  return { width: image.width(), height: image.height(), bytes };
}
