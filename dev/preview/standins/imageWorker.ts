import type { CanvasKit } from 'canvaskit-wasm';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { expose, proxy } from 'comlink';
import { loadFrameBackend, loadPhotoBackend } from '../../standins/canvasKitImageProcessor';

async function loadCanvasKit(): Promise<CanvasKit> {
  const { default: initializeCanvasKit } = await import('canvaskit-wasm/bin/full/canvaskit');
  return initializeCanvasKit({ locateFile: () => canvasKitUrl });
}

const workerApi = {
  loadFrameBackend: async () => proxy(await loadFrameBackend()),
  loadPhotoBackend: async () => proxy(await loadPhotoBackend(loadCanvasKit)),
};

export type ImageWorkerApi = typeof workerApi;

expose(workerApi);
