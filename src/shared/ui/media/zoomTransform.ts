import type { Point, Size } from '../../imaging/types';

const MAX_SCALE = 6;

/** A scale about the view's centre, followed by a translation of `x` and `y` points. */
export interface ZoomTransform extends Point {
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 };

/** Moves `transform` by `delta`, stopping where the content's edge meets the view's edge. */
export function panTransform(transform: ZoomTransform, delta: Point, view: Size): ZoomTransform {
  'worklet';
  const maxX = (view.width * (transform.scale - 1)) / 2;
  const maxY = (view.height * (transform.scale - 1)) / 2;
  return {
    scale: transform.scale,
    x: Math.min(maxX, Math.max(-maxX, transform.x + delta.x)),
    y: Math.min(maxY, Math.max(-maxY, transform.y + delta.y)),
  };
}

/** Multiplies the scale by `factor`, keeping the content under `focalPoint` in place. */
export function scaleTransform(
  transform: ZoomTransform,
  factor: number,
  focalPoint: Point,
  view: Size,
): ZoomTransform {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, transform.scale * factor));
  const growth = scale / transform.scale - 1;
  const delta = {
    x: (transform.x + view.width / 2 - focalPoint.x) * growth,
    y: (transform.y + view.height / 2 - focalPoint.y) * growth,
  };
  return panTransform({ scale, x: transform.x, y: transform.y }, delta, view);
}
