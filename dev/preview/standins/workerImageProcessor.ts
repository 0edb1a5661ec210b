import { wrap, type Remote } from 'comlink';
import { createImageProcessor } from '../../../src/shared/imaging/rendering/createImageProcessor';
import type { ImageProcessor } from '../../../src/shared/services/imageProcessor';
import type { ImageWorkerApi } from './imageWorker';

function startWorker(): Remote<ImageWorkerApi> {
  return wrap(new Worker(new URL('./imageWorker.ts', import.meta.url), { type: 'module' }));
}

/** Runs the app's pipeline in two Web Workers, as the phone does in two worklet runtimes. */
export function createWorkerImageProcessor(): ImageProcessor {
  return createImageProcessor({
    loadFrameBackend: () => startWorker().loadFrameBackend(),
    loadPhotoBackend: () => startWorker().loadPhotoBackend(),
  });
}
