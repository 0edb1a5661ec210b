import fc from 'fast-check';
import { MAX_AMOUNT, parseAmount } from './amounts';
import { MAX_MONTH_ENTRY_COUNT } from './budgetEntry';
import { searchCurrencies } from './currencies';
import { createMoneyFormatter } from './moneyFormatter';

const SEED = 7;
const ENGLISH = { decimalSeparator: '.', groupingSeparator: ',' };
const GERMAN = { decimalSeparator: ',', groupingSeparator: '.' };

it.each([
  ['12.5', 1250],
  ['12,50', 1250],
  [' 12.50 ', 1250],
  ['1,234.56', 123456],
  ['1.234,56', 123456],
  ['1 234', 123400],
  ['£19.99', 1999],
  ['1.15', 115],
  ['', 0],
])('reads %j as %i minor units', (text, amount) => {
  expect(parseAmount(text)).toEqual({ amount });
});

it.each([
  ['12.345', 'ambiguous'],
  ['12,345', 'ambiguous'],
  ['0.125', 'tooManyDecimals'],
  ['1,234.567', 'tooManyDecimals'],
  ['1e3', 'notNumber'],
  ['abc', 'notNumber'],
  ['-5', 'negative'],
  ['10000000000', 'tooLarge'],
])('rejects %j as %s', (text, failure) => {
  expect(parseAmount(text)).toEqual({ failure });
});

it.each(['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG'])(
  'reads any amount as %s writes it',
  locale => {
    const numberFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 2 });
    const property = fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), amount => {
      expect(parseAmount(numberFormat.format(amount / 100))).toEqual({ amount });
    });
    fc.assert(property, { seed: SEED });
  },
);

it('never accepts three digits after a single separator', () => {
  const property = fc.property(fc.stringMatching(/^\d{0,9}[.,]\d{3}$/), text => {
    expect(parseAmount(text).amount).toBeUndefined();
  });
  fc.assert(property, { seed: SEED });
});

it('gives a safe integer or a failure for any text', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,' e+-]*$/));
  const property = fc.property(text, value => {
    const { amount, failure } = parseAmount(value);
    expect(Number.isSafeInteger(amount)).toBe(failure === undefined);
  });
  fc.assert(property, { seed: SEED, numRuns: 500 });
});

it('keeps the largest possible year total exact', () => {
  expect(MAX_AMOUNT * MAX_MONTH_ENTRY_COUNT * 12).toBeLessThan(Number.MAX_SAFE_INTEGER);
});

it.each([
  ['-£1,242.10', 'GBP', 'en-GB', ENGLISH, -124210],
  ['$0.05', 'USD', 'en-US', ENGLISH, 5],
  ['1.242,10\u00a0€', 'EUR', 'de-DE', GERMAN, 124210],
  ['¥1,200', 'JPY', 'en-US', ENGLISH, 120000],
  ['¥12.50', 'JPY', 'en-US', ENGLISH, 1250],
  ['KWD\u00a012.50', 'KWD', 'en-US', ENGLISH, 1250],
])('writes %s', (expected, currencyCode, locale, separators, amount) => {
  expect(createMoneyFormatter(currencyCode, locale, separators).formatMoney(amount)).toBe(expected);
});

it.each([
  ['swiss', 'en-GB', 'CHF'],
  ['российский рубль', 'ru-RU', 'RUB'],
])('finds a currency by the name "%s" in %s', (searchText, locale, expectedCode) => {
  expect(searchCurrencies(searchText, ['GBP'], locale)).toEqual([expectedCode]);
});
