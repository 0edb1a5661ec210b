import { readFileSync } from 'node:fs';
import { createContext, runInContext } from 'node:vm';
import { runOnRuntimeAsync } from 'react-native-worklets';
import { WHOLE_PHOTO } from '../../dev/samples/camera';
import {
  createCanvasKitImageProcessor,
  loadSkiaApi,
} from '../../dev/standins/canvasKitImageProcessor';
import type { SkiaApi } from '../shared/imaging/rendering/skiaScope';
import { ImageDecodeError } from '../shared/services/imageProcessor';
import { imageProcessor } from './imageProcessor';

let mockSkia: SkiaApi;
jest.mock('@shopify/react-native-skia', () => ({ Skia: mockSkia }));
jest.mock('react-native-worklets', () => ({
  createWorkletRuntime: jest.fn(),
  runOnRuntimeAsync: jest.fn(),
}));

const OPTIONS = { maxPixelCount: 80_000, jpegQuality: 80 };
const directProcessor = createCanvasKitImageProcessor(wasmLoaders.loadCanvasKit);
const workletContext = createContext({ Uint8Array });
const copies = new WeakMap<object, unknown>();
let photoBytes: Uint8Array;

/** Rebuilds functions from the code and closure that the Babel plugin emits, as a runtime does. */
function copyObject(value: object): unknown {
  if (Array.isArray(value)) return value.map(copyToRuntime);
  if (typeof value !== 'function') {
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [key, copyToRuntime(item)]),
    );
  }
  const initData = Reflect.get(value, '__initData');
  if (initData === undefined) throw new Error(`function ${value.name} is not a worklet`);
  const worklet = runInContext(`(${initData.code})`, workletContext);
  return worklet.bind({ __closure: copyToRuntime(Reflect.get(value, '__closure')) });
}

function copyToRuntime(value: unknown): unknown {
  const isObject = typeof value === 'function' || (typeof value === 'object' && value !== null);
  if (!isObject || value === mockSkia || ArrayBuffer.isView(value)) return value;
  if (!copies.has(value)) copies.set(value, copyObject(value));
  return copies.get(value);
}

beforeAll(async () => {
  mockSkia = await loadSkiaApi(wasmLoaders.loadCanvasKit);
  jest.mocked(runOnRuntimeAsync).mockImplementation(async (_, worklet, ...parameters) => {
    const copy = copyToRuntime(worklet);
    return typeof copy === 'function' && copy(...parameters.map(copyToRuntime));
  });
  const sampleBytes = readFileSync('dev/samples/photos/letter.jpg');
  photoBytes = (await directProcessor.resizeImage(sampleBytes, OPTIONS)).bytes;
});

it('analyses a photo in an isolated runtime', async () => {
  expect((await imageProcessor.analyzePhoto(photoBytes)).corners).toHaveLength(4);
});

it('analyses a frame in an isolated runtime', async () => {
  const frame = { width: 48, height: 64, pixels: new Uint8Array(48 * 64).fill(90) };
  expect(await imageProcessor.analyzeFrame(frame)).toMatchObject({ corners: null, brightness: 90 });
});

it('renders the same page in an isolated runtime as on the calling thread', async () => {
  const requests = [{ corners: WHOLE_PHOTO, rotation: 90, filter: 'color', ...OPTIONS } as const];
  const [page] = await imageProcessor.renderPages(photoBytes, requests);
  const [expectedPage] = await directProcessor.renderPages(photoBytes, requests);
  expect(page.bytes).toEqual(expectedPage.bytes);
});

it('maps a decode failure to ImageDecodeError', async () => {
  const truncatedBytes = photoBytes.subarray(0, 1000);
  await expect(imageProcessor.resizeImage(truncatedBytes, OPTIONS)).rejects.toThrow(
    ImageDecodeError,
  );
});
