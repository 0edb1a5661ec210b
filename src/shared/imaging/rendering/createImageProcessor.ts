import pLimit from 'p-limit';
import { ImageDecodeError, type ImageProcessor } from '../../services/imageProcessor';
import type { JpegImage, JpegOptions, PageRenderRequest, PhotoAnalysis } from '../types';
import type { DecodeFailure } from './codec/decodeImage';

export type FrameBackend = Pick<ImageProcessor, 'analyzeFrame'>;

/** The operations of this directory, bound to a Skia API and to the thread that runs them. */
export interface PhotoBackend {
  analyzePhoto(bytes: Uint8Array): Promise<PhotoAnalysis | DecodeFailure>;
  renderPages(
    bytes: Uint8Array,
    requests: PageRenderRequest[],
  ): Promise<JpegImage[] | DecodeFailure>;
  resizeImage(bytes: Uint8Array, options: JpegOptions): Promise<JpegImage | DecodeFailure>;
}

interface BackendLoaders {
  loadFrameBackend(): Promise<FrameBackend>;
  loadPhotoBackend(): Promise<PhotoBackend>;
}

function isDecodeFailure(result: object): result is DecodeFailure {
  return 'failureReason' in result;
}

/** Caches the result of `load`. A failure is not cached, so the next call tries again. */
function memoizeLoader<T>(load: () => Promise<T>): () => Promise<T> {
  let promise: Promise<T> | null = null;
  return () => {
    promise ??= load().catch((error: unknown) => {
      promise = null;
      throw error;
    });
    return promise;
  };
}

/** Loads each backend on first use, and queues photo operations, so one photo is decoded at a time. */
export function createImageProcessor(loaders: BackendLoaders): ImageProcessor {
  const getFrameBackend = memoizeLoader(loaders.loadFrameBackend);
  const getPhotoBackend = memoizeLoader(loaders.loadPhotoBackend);
  const enqueue = pLimit(1);

  function runPhotoOperation<T extends object>(
    operation: (backend: PhotoBackend) => Promise<T | DecodeFailure>,
  ): Promise<T> {
    return enqueue(async () => {
      const result = await operation(await getPhotoBackend());
      if (isDecodeFailure(result)) throw new ImageDecodeError(result.failureReason);
      return result;
    });
  }

  return {
    analyzeFrame: async frame => (await getFrameBackend()).analyzeFrame(frame),
    analyzePhoto: bytes => runPhotoOperation(backend => backend.analyzePhoto(bytes)),
    renderPages: (bytes, requests) =>
      runPhotoOperation(backend => backend.renderPages(bytes, requests)),
    resizeImage: (bytes, options) =>
      runPhotoOperation(backend => backend.resizeImage(bytes, options)),
  };
}
