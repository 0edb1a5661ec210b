'worklet';

import type { SkImage } from '@shopify/react-native-skia';
import type { Corners, Size } from '../../types';
import { renderShader } from '../rasterImages';
import { FILTER_LINEAR, MIPMAP_NONE, TILE_CLAMP } from '../skiaEnums';
import type { SkiaScope } from '../skiaScope';
import { computeHomography, invertHomography, type Homography } from './homography';

function scaleOutput(matrix: Homography, width: number, height: number): Homography {
  const rowScales = [width, height, 1];
  return matrix.map((element, index) => element * rowScales[Math.floor(index / 3)]);
}

/**
 * Maps the quadrilateral `corners` of `photo` to a rectangle of `size`. Skia's CPU backend uses no
 * mipmaps under perspective, so `photo` must already be near the resolution of the output.
 */
export function warpPage(scope: SkiaScope, photo: SkImage, corners: Corners, size: Size): SkImage {
  const squareToPhoto = scaleOutput(computeHomography(corners), photo.width(), photo.height());
  const photoToPage = scaleOutput(invertHomography(squareToPhoto), size.width, size.height);
  const matrix = scope.track(scope.skia.Matrix(photoToPage));
  const shader = scope.track(
    photo.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_LINEAR, MIPMAP_NONE, matrix),
  );
  return renderShader(scope, shader, size);
}
