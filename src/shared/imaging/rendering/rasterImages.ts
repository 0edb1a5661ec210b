'worklet';

import type { ImageInfo, SkCanvas, SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';
import type { RgbaImage, Size } from '../types';
import { ALPHA_UNPREMULTIPLIED, COLOR_RGBA_8888, FILTER_LINEAR, MIPMAP_NEAREST } from './skiaEnums';
import { runInSkiaScope, type SkiaScope } from './skiaScope';

export function getImageSize(image: SkImage): Size {
  return { width: image.width(), height: image.height() };
}

function hasSize(image: SkImage, size: Size): boolean {
  return image.width() === size.width && image.height() === size.height;
}

function getRgbaInfo({ width, height }: Size): ImageInfo {
  return { width, height, colorType: COLOR_RGBA_8888, alphaType: ALPHA_UNPREMULTIPLIED };
}

/** Draws on a CPU surface, which works on any thread and while the app is in the background. */
export function createImage(
  scope: SkiaScope,
  size: Size,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  return runInSkiaScope(scope.skia, surfaceScope => {
    const surface = scope.skia.Surface.Make(size.width, size.height);
    if (surface === null) throw new Error(`cannot allocate a ${size.width}x${size.height} surface`);
    surfaceScope.track(surface);
    draw(surface.getCanvas());
    return scope.track(surface.makeImageSnapshot());
  });
}

export function clearToWhite(canvas: SkCanvas): void {
  canvas.clear(Float32Array.of(1, 1, 1, 1));
}

export function createShaderPaint(scope: SkiaScope, shader: SkShader): SkPaint {
  const paint = scope.track(scope.skia.Paint());
  paint.setShader(shader);
  paint.setAntiAlias(false);
  return paint;
}

/** Mipmaps are box-filtered, so every source pixel contributes at any reduction. */
export function drawResized(canvas: SkCanvas, image: SkImage, size: Size): void {
  if (hasSize(image, size)) {
    canvas.drawImage(image, 0, 0);
    return;
  }
  // The native `drawImageRectOptions` passes a strict source constraint, which disables mipmaps.
  canvas.scale(size.width / image.width(), size.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FILTER_LINEAR, MIPMAP_NEAREST);
}

export function reduceImage(scope: SkiaScope, image: SkImage, size: Size): SkImage {
  if (hasSize(image, size)) return image;
  return createImage(scope, size, canvas => drawResized(canvas, image, size));
}

/** Reads from a canvas, because the native `SkImage.readPixels` creates a GPU context. */
export function readCanvasPixels(canvas: SkCanvas, size: Size): Uint8Array {
  const pixels = canvas.readPixels(0, 0, getRgbaInfo(size));
  if (pixels instanceof Uint8Array) return pixels;
  throw new Error(`cannot read ${size.width}x${size.height} RGBA pixels`);
}

export function readReducedPixels(scope: SkiaScope, image: SkImage, size: Size): RgbaImage {
  let pixels: Uint8Array = new Uint8Array(0);
  createImage(scope, size, canvas => {
    drawResized(canvas, image, size);
    pixels = readCanvasPixels(canvas, size);
  });
  return { width: size.width, height: size.height, pixels };
}

export function createImageFromPixels({ skia, track }: SkiaScope, source: RgbaImage): SkImage {
  const data = track(skia.Data.fromBytes(source.pixels));
  const image = skia.Image.MakeImage(getRgbaInfo(source), data, source.width * 4);
  if (image === null) throw new Error(`cannot create a ${source.width}x${source.height} image`);
  return track(image);
}
