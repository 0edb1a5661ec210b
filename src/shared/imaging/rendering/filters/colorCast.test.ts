import { isWhitePaperColor } from './colorCast';

it.each([
  ['daylight', [236, 235, 232]],
  ['a tungsten lamp', [240, 200, 140]],
  ['blue shade', [180, 195, 225]],
  ['light that excites its brighteners', [130, 126, 195]],
])('recognises white paper in %s', (_lighting, color) => {
  expect(isWhitePaperColor(color)).toBe(true);
});

it.each([
  ['blue', [160, 195, 240]],
  ['lilac', [200, 165, 230]],
  ['pink', [240, 180, 200]],
  ['yellow', [240, 230, 140]],
  ['green', [180, 225, 180]],
  ['deep violet', [110, 105, 220]],
])('recognises %s paper as dyed', (_name, color) => {
  expect(isWhitePaperColor(color)).toBe(false);
});
