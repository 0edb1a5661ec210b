import type { CanvasKit } from 'canvaskit-wasm';
import {
  createImageProcessor,
  type FrameBackend,
  type PhotoBackend,
} from '../../src/shared/imaging/rendering/createImageProcessor';
import type { SkiaApi } from '../../src/shared/imaging/rendering/skiaScope';
import type { ImageProcessor } from '../../src/shared/services/imageProcessor';

export async function loadSkiaApi(loadCanvasKit: () => Promise<CanvasKit>): Promise<SkiaApi> {
  const { JsiSkApi } = await import('@shopify/react-native-skia/lib/module/skia/web');
  return JsiSkApi(await loadCanvasKit());
}

export async function loadFrameBackend(): Promise<FrameBackend> {
  const { analyzeFrame } = await import('../../src/shared/imaging/detection');
  return { analyzeFrame: async frame => analyzeFrame(frame) };
}

export async function loadPhotoBackend(
  loadCanvasKit: () => Promise<CanvasKit>,
): Promise<PhotoBackend> {
  const skia = await loadSkiaApi(loadCanvasKit);
  const { analyzePhoto, renderPages, resizeImage } =
    await import('../../src/shared/imaging/rendering');
  return {
    analyzePhoto: async bytes => analyzePhoto(skia, bytes),
    renderPages: async (bytes, requests) => renderPages(skia, bytes, requests),
    resizeImage: async (bytes, options) => resizeImage(skia, bytes, options),
  };
}

/** Runs the app's pipeline on Skia's WebAssembly build, on the calling thread. */
export function createCanvasKitImageProcessor(
  loadCanvasKit: () => Promise<CanvasKit>,
): ImageProcessor {
  return createImageProcessor({
    loadFrameBackend,
    loadPhotoBackend: () => loadPhotoBackend(loadCanvasKit),
  });
}
