'worklet';

import type { SkImage, SkShader } from '@shopify/react-native-skia';
import type { RgbaImage, Size } from '../../types';
import { createImageFromPixels, getImageSize, renderShader } from '../rasterImages';
import { FILTER_LINEAR, FILTER_NEAREST, MIPMAP_NONE, TILE_CLAMP } from '../skiaEnums';
import type { SkiaScope } from '../skiaScope';
import type { Lighting } from './estimateLighting';
import { FILTER_SHADER_SOURCES, PICTURE_ALPHA, type CleanupFilter } from './filterShaders';

function buildPaperMap({ paperGrid, paperMask }: Lighting): RgbaImage {
  const [red, green, blue] = paperGrid.planes;
  const pixels = new Uint8Array(paperMask.length * 4);
  for (let index = 0; index < paperMask.length; index++) {
    pixels[index * 4] = red[index];
    pixels[index * 4 + 1] = green[index];
    pixels[index * 4 + 2] = blue[index];
    pixels[index * 4 + 3] = paperMask[index] > 0 ? 255 : PICTURE_ALPHA;
  }
  return { width: paperGrid.width, height: paperGrid.height, pixels };
}

function createStretchedShader(scope: SkiaScope, source: RgbaImage, size: Size): SkShader {
  const image = createImageFromPixels(scope, source);
  const matrix = scope.track(scope.skia.Matrix());
  matrix.scale(size.width / source.width, size.height / source.height);
  return scope.track(
    image.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_LINEAR, MIPMAP_NONE, matrix),
  );
}

/** Divides `page` by its lighting, then applies the tone curve of `filter`. */
export function applyFilter(
  scope: SkiaScope,
  page: SkImage,
  lighting: Lighting,
  filter: CleanupFilter,
): SkImage {
  const effect = scope.skia.RuntimeEffect.Make(FILTER_SHADER_SOURCES[filter]);
  if (effect === null) throw new Error(`shader of filter ${filter} does not compile`);
  scope.track(effect);

  const size = getImageSize(page);
  const children = [
    scope.track(page.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_NEAREST, MIPMAP_NONE)),
    createStretchedShader(scope, buildPaperMap(lighting), size),
  ];
  const { blackPoint, whitePoint, paperTint } = lighting;
  const uniforms = [
    blackPoint,
    whitePoint,
    paperTint === null ? 1 : 0,
    ...(paperTint ?? [1, 1, 1]),
  ];
  return renderShader(scope, scope.track(effect.makeShaderWithChildren(uniforms, children)), size);
}
