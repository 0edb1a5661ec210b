import { appendKey, appendOperand, isWithinLimits, removeLastKey } from './editExpression';
import { MAX_TOKEN_COUNT } from './tokens';

it.each([
  ['1 . 5 . 2', '1.52'],
  ['5 . + 1', '5+1'],
  ['5 + × 2', '5×2'],
  ['5 × − 2', '5×−2'],
  ['5 × − + 2', '5+2'],
  ['() 1 + 2 () 3', '(1+2)×3'],
  ['2 () ()', '2(('],
  ['% ) 1 )', '1'],
  ['2 E − 3', '2E-3'],
  ['2 E + 3', '2E3'],
  ['2 10^ 3', '2×10^3'],
])('types the keys %s as %s', (keys, expected) => {
  const tokens = keys.split(' ').reduce((typedTokens, key) => appendKey(typedTokens, key), []);
  expect(tokens.join('')).toBe(expected);
});

it.each([
  [['12'], ['1']],
  [['2', 'sin('], ['2']],
  [[], []],
])('removes the last key of %j', (tokens, expected) => {
  expect(removeLastKey(tokens)).toEqual(expected);
});

it('inserts a compound operand as one factor', () => {
  expect(appendOperand(['2', '×'], ['3', '+', '4']).join('')).toBe('2×(3+4)');
});

it.each([
  ['digits', ['1'.repeat(41)]],
  ['exponent digits', ['1E-12345']],
  ['tokens', Array(MAX_TOKEN_COUNT + 1).fill('π')],
])('refuses too many %s', (_name, tokens) => {
  expect(isWithinLimits(tokens)).toBe(false);
});
