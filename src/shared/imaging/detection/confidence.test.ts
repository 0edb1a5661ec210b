import { isConfident, measureInterior, type PageEvidence } from './confidence';
import { getRectangleCorners } from '../geometry';
import { createLumaPlanes } from './planes';

const SIZE = { width: 100, height: 100 };
const WHITE_LUMA = 230;
const MIN_PRINTED_SCORE = -7;
const WEAK_PRINTED_PAGE: PageEvidence = {
  score: -5,
  borderSideCount: 0,
  hasPrint: true,
  isLight: true,
};

it.each([
  ['printed paper', 220, 60, { hasPrint: true, isLight: true }],
  ['pale wood grain', 220, 10, { hasPrint: false, isLight: true }],
  ['a dark keyboard', 70, 60, { hasPrint: true, isLight: false }],
])('classifies the interior of %s', (_, surfaceLuma, strokeContrast, expected) => {
  const pixels = Uint8Array.from({ length: SIZE.width * SIZE.height }, (_pixel, index) =>
    index % 5 === 2 ? surfaceLuma - strokeContrast : surfaceLuma,
  );
  const planes = createLumaPlanes({ ...SIZE, pixels });
  expect(measureInterior(planes, getRectangleCorners(SIZE), WHITE_LUMA)).toEqual(expected);
});

it.each([
  ['a weak outline around printed paper', {}],
  ['a strong outline around blank paper', { score: 3, hasPrint: false }],
  ['a printed strip between two borders', { borderSideCount: 2 }],
])('accepts %s', (_, overrides) => {
  expect(isConfident({ ...WEAK_PRINTED_PAGE, ...overrides }, MIN_PRINTED_SCORE)).toBe(true);
});

it.each([
  ['a weak outline around a blank surface', { hasPrint: false }],
  ['a weak outline around a dark texture', { isLight: false }],
  ['printed paper below minPrintedScore', { score: -8 }],
  ['a blank strip between two borders', { score: 3, borderSideCount: 2, hasPrint: false }],
])('rejects %s', (_, overrides) => {
  expect(isConfident({ ...WEAK_PRINTED_PAGE, ...overrides }, MIN_PRINTED_SCORE)).toBe(false);
});
