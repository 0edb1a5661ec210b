import { IDENTITY_TRANSFORM, panTransform, scaleTransform } from './zoomTransform';

const VIEW = { width: 400, height: 800 };

it('keeps the top left corner in place when zooming into it', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 2, { x: 0, y: 0 }, VIEW)).toEqual({
    scale: 2,
    x: 200,
    y: 400,
  });
});

it('does not zoom out beyond the fitted size', () => {
  expect(scaleTransform(IDENTITY_TRANSFORM, 0.5, { x: 10, y: 10 }, VIEW).scale).toBe(1);
});

it('stops a pan at the edge of the content', () => {
  expect(panTransform({ scale: 2, x: 0, y: 0 }, { x: 900, y: 0 }, VIEW).x).toBe(200);
});
