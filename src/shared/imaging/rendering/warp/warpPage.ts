'worklet';

import type { SkImage } from '@shopify/react-native-skia';
import type { Corners, Size } from '../../types';
import { createImage, createShaderPaint } from '../rasterImages';
import { TILE_CLAMP } from '../skiaEnums';
import type { SkiaScope } from '../skiaScope';
import { computeHomography, invertHomography, type Homography } from './homography';

/** The cubic filter that interpolates without blurring. */
const CATMULL_ROM = { b: 0, c: 0.5 };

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
    photo.makeShaderCubic(TILE_CLAMP, TILE_CLAMP, CATMULL_ROM.b, CATMULL_ROM.c, matrix),
  );
  return createImage(scope, size, canvas => canvas.drawPaint(createShaderPaint(scope, shader)));
}
