import fc from 'fast-check';
import { convertFromMetric, getDisplayedLimits, parseMeasurement } from './measurements';

it.each([
  ['36,55', 'celsius', 36.55],
  ['93.2', 'fahrenheit', 34],
  ['107.6', 'fahrenheit', 42],
  ['300', 'kg', 300],
  ['100', 'lb', 45.359237],
  ['33.99', 'celsius', null],
  ['42.01', 'celsius', null],
  ['37', 'fahrenheit', null],
  ['19.9', 'kg', null],
  ['662', 'lb', null],
  ['', 'kg', null],
] as const)('reads %j in %s as %s', (text, unit, expected) => {
  expect(parseMeasurement(text, unit)).toBe(expected);
});

it.each(['celsius', 'fahrenheit', 'kg', 'lb'] as const)('accepts the limits shown in %s', unit => {
  const limits = Object.values(getDisplayedLimits(unit));
  expect(limits.map(limit => parseMeasurement(String(limit), unit))).not.toContain(null);
});

it('shows a weight in pounds as it was typed', () => {
  const property = fc.property(fc.integer({ min: 4_410, max: 66_130 }), hundredths => {
    const pounds = hundredths / 100;
    expect(convertFromMetric(parseMeasurement(String(pounds), 'lb'), 'lb')).toBe(pounds);
  });
  fc.assert(property, { seed: 6 });
});
