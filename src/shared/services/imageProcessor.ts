import type {
  FrameAnalysis,
  JpegImage,
  JpegOptions,
  LumaImage,
  PageRenderRequest,
  PhotoAnalysis,
} from '../imaging/types';

/** The bytes are not a complete image in a supported format. */
export class ImageDecodeError extends Error {}

/**
 * Pixel work, off the JavaScript thread. Methods that take encoded bytes apply the EXIF
 * orientation, run one at a time, and reject with `ImageDecodeError` for damaged input.
 */
export interface ImageProcessor {
  /** Runs beside the other methods, so a page being rendered never delays the live outline. */
  analyzeFrame(frame: LumaImage): Promise<FrameAnalysis>;
  analyzePhoto(photoBytes: Uint8Array): Promise<PhotoAnalysis>;
  /** Decodes the photo once and returns one image for each of `requests`, in order. */
  renderPages(photoBytes: Uint8Array, requests: PageRenderRequest[]): Promise<JpegImage[]>;
  resizeImage(imageBytes: Uint8Array, options: JpegOptions): Promise<JpegImage>;
}
