import memoize from 'lodash-es/memoize';
import { createHash } from 'node:crypto';
import type { ImageProcessor } from '../../src/shared/services';
import { createCanvasKitImageProcessor } from '../standins/canvasKitImageProcessor';

function buildCacheKey(bytes: Uint8Array, options: unknown = null): string {
  return createHash('sha1').update(bytes).update(JSON.stringify(options)).digest('hex');
}

const processor = createCanvasKitImageProcessor(() => wasmLoaders.loadCanvasKit());

const memoizedProcessor: ImageProcessor = {
  ...processor,
  analyzePhoto: memoize(processor.analyzePhoto, buildCacheKey),
  renderPages: memoize(processor.renderPages, buildCacheKey),
  resizeImage: memoize(processor.resizeImage, buildCacheKey),
};

/** The real pipeline. It is deterministic, so each test file computes each result only once. */
export function createTestImageProcessor(): ImageProcessor {
  return { ...memoizedProcessor };
}
