'worklet';

import type { SkImage, SkPaint, SkShader } from '@shopify/react-native-skia';
import type { RgbaImage, Size } from '../../types';
import {
  clearToWhite,
  createImage,
  createImageFromPixels,
  createShaderPaint,
  getImageSize,
} from '../rasterImages';
import { FILTER_LINEAR, MIPMAP_NONE, TILE_CLAMP } from '../skiaEnums';
import type { SkiaScope } from '../skiaScope';
import { buildWhiteMap } from './buildWhiteMap';
import { listContentRects } from './contentMask';
import type { Lighting } from './estimateLighting';
import { FILTER_SHADER_SOURCES, type CleanupFilter } from './filterShaders';

/** The cubic B-spline (B = 1, C = 0) is a 3 × 3 blur for the cost of one sample. */
function createBlurredShader(scope: SkiaScope, image: SkImage): SkShader {
  return scope.track(image.makeShaderCubic(TILE_CLAMP, TILE_CLAMP, 1, 0));
}

function createStretchedShader(scope: SkiaScope, source: RgbaImage, size: Size): SkShader {
  const image = createImageFromPixels(scope, source);
  const matrix = scope.track(scope.skia.Matrix());
  matrix.scale(size.width / source.width, size.height / source.height);
  return scope.track(
    image.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_LINEAR, MIPMAP_NONE, matrix),
  );
}

function createFilterPaint(
  scope: SkiaScope,
  filter: CleanupFilter,
  uniforms: number[],
  children: SkShader[],
): SkPaint {
  const effect = scope.skia.RuntimeEffect.Make(FILTER_SHADER_SOURCES[filter]);
  if (effect === null) throw new Error(`shader of filter ${filter} does not compile`);
  scope.track(effect);
  return createShaderPaint(scope, scope.track(effect.makeShaderWithChildren(uniforms, children)));
}

/** Divides `page` by its lighting, then applies the tone curve of `filter`. */
export function applyFilter(
  scope: SkiaScope,
  page: SkImage,
  lighting: Lighting,
  filter: CleanupFilter,
): SkImage {
  const size = getImageSize(page);
  const isWhitePaper = lighting.paperTint === null;
  const whiteMap = buildWhiteMap(lighting, filter === 'color' && !isWhitePaper);
  const children = [
    scope.track(page.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_LINEAR, MIPMAP_NONE)),
    createBlurredShader(scope, page),
    createStretchedShader(scope, whiteMap, size),
  ];
  const uniforms = [lighting.blackPoint / lighting.whitePoint, 1 + lighting.sharpeningAmount];
  const paint = createFilterPaint(scope, filter, uniforms, children);
  if (!isWhitePaper) return createImage(scope, size, canvas => canvas.drawPaint(paint));

  // Most of a page is blank. Skipping it saves most of the time, and leaves no noise to encode.
  return createImage(scope, size, canvas => {
    clearToWhite(canvas);
    for (const rect of listContentRects(lighting.contentMask, lighting.paperGrid, size)) {
      canvas.drawRect(rect, paint);
    }
  });
}
