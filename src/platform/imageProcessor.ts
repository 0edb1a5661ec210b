import { createWorkletRuntime, runOnRuntimeAsync } from 'react-native-worklets';
import {
  createImageProcessor,
  type FrameBackend,
  type PhotoBackend,
} from '../shared/imaging/rendering/createImageProcessor';
import type { ImageProcessor } from '../shared/services';

async function loadFrameBackend(): Promise<FrameBackend> {
  const { analyzeFrame } = await import('../shared/imaging/detection');
  const runtime = createWorkletRuntime({ name: 'frames', enableNetworking: false });
  return {
    // Worklets caches the serialised copy of an object by identity, so a buffer that the camera
    // reuses would deliver its first frame forever.
    analyzeFrame: frame =>
      runOnRuntimeAsync(runtime, analyzeFrame, { ...frame, pixels: frame.pixels.slice() }),
  };
}

async function loadPhotoBackend(): Promise<PhotoBackend> {
  // The import registers the serialiser that lets `Skia` cross to another runtime.
  const { Skia } = await import('@shopify/react-native-skia');
  const { analyzePhoto, renderPages, resizeImage } = await import('../shared/imaging/rendering');
  const runtime = createWorkletRuntime({ name: 'photos', enableNetworking: false });
  return {
    analyzePhoto: bytes => runOnRuntimeAsync(runtime, analyzePhoto, Skia, bytes),
    renderPages: (bytes, requests) =>
      runOnRuntimeAsync(runtime, renderPages, Skia, bytes, requests),
    resizeImage: (bytes, options) => runOnRuntimeAsync(runtime, resizeImage, Skia, bytes, options),
  };
}

export const imageProcessor: ImageProcessor = createImageProcessor({
  loadFrameBackend,
  loadPhotoBackend,
});
