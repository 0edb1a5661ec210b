import fc from 'fast-check';
import {
  appendCharacter,
  ExactDecimal,
  formatDecimalText,
  listInterpretations,
  listRegionInterpretations,
  localizeSeparators,
  parseNumberText,
  roundToDecimalText,
} from '.';

const LOCALES = [
  'en-US',
  'de-DE',
  'fr-FR',
  'de-CH',
  'en-IN',
  'sv-SE',
  'ar-EG',
  'fa-IR',
  'he-IL',
  'bn-BD',
  'mr-IN',
  'my-MM',
];
const GERMAN = { decimalSeparator: ',', groupingSeparator: '.' };

it.each(LOCALES)('reads a number as %s writes it', locale => {
  const text = new Intl.NumberFormat(locale).format(-12345678.25);
  expect(listInterpretations(text, parseNumberText)).toEqual(['-12345678.25']);
});

it.each([
  ['1,234,567', '1234567'],
  ['1.234.567', '1234567'],
  ['0,125', '0.125'],
  ['1234,567', '1234.567'],
  [',5', '0.5'],
  ['007', '7'],
  ['１２．５', '12.5'],
  ['-£1,200.50', '-1200.50'],
  ['R$ 12,50', '12.50'],
  ['12,50 €\n', '12.50'],
  ['1,5e+21', '1.5E21'],
])('reads %j', (text, expected) => {
  expect(listInterpretations(text, parseNumberText)).toEqual([expected]);
});

it.each([
  '',
  '.',
  '1.2.3',
  '08.01.2027',
  '1,23,4',
  '12 34',
  '1\n234',
  '1,234 567',
  '2²',
  '½',
  '50¢',
  '5$100',
  '0x10',
  'Infinity',
])('rejects %j', text => {
  expect(listInterpretations(text, parseNumberText)).toEqual([]);
});

it.each([
  ['1,234', '.', ['1234', '1.234']],
  ['1.234', ',', ['1.234', '1234']],
])('finds %s ambiguous where the decimal separator is "%s"', (text, separator, expected) => {
  expect(listRegionInterpretations(text, parseNumberText, separator)).toEqual(expected);
});

it('reads back every number that it copies', () => {
  const property = fc.property(
    fc.stringMatching(/^-?[1-9]\d{0,8}(\.\d{1,5})?$/),
    fc.constantFrom('.', ',', '٫'),
    (decimalText, decimalSeparator) => {
      const text = localizeSeparators(decimalText, { decimalSeparator, groupingSeparator: ' ' });
      expect(listRegionInterpretations(text, parseNumberText, decimalSeparator)).toEqual([
        decimalText,
      ]);
    },
  );
  fc.assert(property, { seed: 7, numRuns: 300 });
});

it.each([
  ['-1234567.8901', '-1.234.567,8901'],
  ['1234.', '1.234,'],
  ['1.5E-1234', '1,5E-1234'],
])('formats %s with the separators of the region', (decimalText, expected) => {
  expect(formatDecimalText(decimalText, GERMAN)).toBe(expected);
});

it.each([
  ['123456', '123456'],
  ['1234.567', '1235'],
  ['12345.67', '1.235E4'],
  ['1234567', '1.235E6'],
  ['0.99999999', '1'],
  ['1e-10', '1E-10'],
  ['-0', '0'],
])('rounds %s to %s', (value, expected) => {
  const limits = { exactDigitCount: 6, roundedDigitCount: 4 };
  expect(roundToDecimalText(new ExactDecimal(value), limits)).toBe(expected);
});

it.each([
  ['007', '7'],
  ['.5', '0.5'],
  ['1.2.3', '1.23'],
])('types the keys %s as %s', (keys, expected) => {
  expect([...keys].reduce((text, key) => appendCharacter(text, key), '')).toBe(expected);
});
