import fc from 'fast-check';
import { formatWeightInput, parseRepCount, parseWeightKg } from './numberInput';

it.each([
  ['0', 0],
  ['', 0],
  ['62.5', 62.5],
  [' 1,25 ', 1.25],
])('reads the weight "%s" as %d kg', (text, expected) => {
  expect(parseWeightKg(text, 'kg')).toBe(expected);
});

it.each(['-5', '1001', '62.555', '1,000', '6o', '1e2'])('rejects the weight "%s"', text => {
  expect(parseWeightKg(text, 'kg')).toBeNull();
});

it.each(['', '0', '7.5', '1000'])('rejects the rep count "%s"', text => {
  expect(parseRepCount(text)).toBeNull();
});

it('returns every weight in pounds as it was typed', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 220_500 }), hundredths => {
      const text = String(hundredths / 100);
      expect(formatWeightInput(parseWeightKg(text, 'lb') ?? NaN, 'lb', '.')).toBe(text);
    }),
    { seed: 9, numRuns: 200 },
  );
});
