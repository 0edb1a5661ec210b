import fc from 'fast-check';
import { evaluateExpression, previewExpression } from './evaluateExpression';
import { roundResult } from './formatExpression';
import { tokenizeText } from './tokenizeText';
import {
  ANGLE_UNITS,
  BINARY_OPERATORS,
  CONSTANTS,
  GROUP_OPENERS,
  POSTFIX_OPERATORS,
} from './tokens';

const SEED = 7;
const OUTCOME =
  /^(-?\d+(\.\d+)?(E-?\d+)?|syntax|divisionByZero|undefined|notReal|factorialDomain|overflow|underflow|precisionLoss)$/;
const OPERANDS = [
  '0',
  '1',
  '2',
  '9',
  '90',
  '0.5',
  '3248',
  '1E40',
  '1E-60',
  '9E9999',
  '1E-9999',
  ...CONSTANTS,
];

function getOutcome({ result, failure }) {
  return failure ?? roundResult(result);
}

function evaluateText(text, angleUnit = 'degrees') {
  return getOutcome(evaluateExpression(tokenizeText(text, '.'), angleUnit));
}

it.each([
  ['293.9−293.8', '0.1'],
  ['0.1+0.2', '0.3'],
  ['2÷3', '0.666666666666667'],
  ['1÷3×3−1', '0'],
  ['√2×√2−2', '0'],
  ['1E50+1−1E50', '1'],
  ['2^64', '18446744073709551616'],
  ['(−8)^(1÷3)', '-2'],
  ['(−8)^(2÷3)', '4'],
  ['cbrt(−27)', '-3'],
  ['ln(e^3)', '3'],
  ['log(0.001)', '-3'],
  ['0!', '1'],
  ['(1÷3×9)!', '6'],
  ['20!', '2432902008176640000'],
  ['1000!', '4.02387260077094E2567'],
  ['(1+1E-100)^1E100', '2.71828182845905'],
])('computes %s as %s', (text, expected) => {
  expect(evaluateText(text)).toBe(expected);
});

it.each([
  ['−2^2', '-4'],
  ['2^3^2', '512'],
  ['2^−1', '0.5'],
  ['2(3+4', '14'],
  ['2+3×4', '14'],
  ['8−3−2', '3'],
  ['6÷2(1+2)', '9'],
  ['√9+7', '10'],
  ['−3!', '-6'],
])('applies precedence to %s', (text, expected) => {
  expect(evaluateText(text)).toBe(expected);
});

it.each([
  ['100−10%', '90'],
  ['164+(265−20%)', '376'],
  ['1700×95%', '1615'],
  ['900÷10%', '9000'],
  ['100+10%+10%', '121'],
  ['100+10%×2', '100.2'],
])('resolves the percentage in %s', (text, expected) => {
  expect(evaluateText(text)).toBe(expected);
});

it.each([
  ['sin(π)', 'radians', '0'],
  ['cos(101π÷2)', 'radians', '0'],
  ['sin(1E22)', 'radians', '-0.852200849767189'],
  ['sin(1E-60)', 'radians', '1E-60'],
  ['tan(π÷2)', 'radians', 'undefined'],
  ['tan(90)', 'degrees', 'undefined'],
  ['tan(−45)', 'degrees', '-1'],
  ['sin(30)−0.5', 'degrees', '0'],
  ['cos(120)', 'degrees', '-0.5'],
  ['asin(0.5)', 'degrees', '30'],
  ['acos(−1)', 'degrees', '180'],
  ['4atan(1)−π', 'radians', '0'],
])('computes %s in %s as %s', (text, angleUnit, expected) => {
  expect(evaluateText(text, angleUnit)).toBe(expected);
});

it.each([
  ['1÷0', 'divisionByZero'],
  ['1÷sin(180)', 'divisionByZero'],
  ['0^−1', 'divisionByZero'],
  ['0^0', 'undefined'],
  ['ln(0)', 'undefined'],
  ['√−1', 'notReal'],
  ['(−4)^0.5', 'notReal'],
  ['asin(2)', 'notReal'],
  ['2.5!', 'factorialDomain'],
  ['9^9^9^9', 'overflow'],
  ['100000!', 'overflow'],
  ['0.1^99999', 'underflow'],
  ['1E300+1−1E300', 'precisionLoss'],
  ['sin(1E300)', 'precisionLoss'],
])('reports %s as %s', (text, expected) => {
  expect(evaluateText(text)).toBe(expected);
});

it('continues from a result with all its digits', () => {
  const { result } = evaluateExpression(['1', '÷', '3'], 'degrees');
  expect(getOutcome(evaluateExpression([result, '×', '3', '−', '1'], 'degrees'))).toBe('0');
});

it('previews an expression without its unfinished end', () => {
  expect(getOutcome(previewExpression(['2', '×', '3', '+', 'sin('], 'degrees'))).toBe('6');
});

it('agrees with BigInt on integer arithmetic', () => {
  const integer = fc.bigInt(0n, 10n ** 10n);
  const property = fc.property(integer, integer, integer, (first, second, third) => {
    expect(evaluateText(`${first}−${second}×${third}`)).toBe(String(first - second * third));
  });
  fc.assert(property, { seed: SEED });
});

it('gives a number or a failure for any sequence of tokens', () => {
  const token = fc.constantFrom(
    ...OPERANDS,
    ...BINARY_OPERATORS,
    ...POSTFIX_OPERATORS,
    ...GROUP_OPENERS,
    '√',
    ')',
  );
  const property = fc.property(fc.array(fc.oneof(token, token, fc.string())), tokens => {
    expect(getOutcome(evaluateExpression(tokens, 'radians'))).toMatch(OUTCOME);
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});

it('gives a number or a failure for any well-formed expression', () => {
  const { expression } = fc.letrec(tie => ({
    expression: fc.oneof(
      { maxDepth: 4 },
      fc.constantFrom(...OPERANDS),
      ...[
        fc.tuple(tie('expression'), fc.constantFrom(...BINARY_OPERATORS), tie('expression')),
        fc.tuple(fc.constantFrom('−', '√'), tie('expression')),
        fc.tuple(tie('expression'), fc.constantFrom(...POSTFIX_OPERATORS)),
        fc.tuple(fc.constantFrom(...GROUP_OPENERS), tie('expression'), fc.constant(')')),
      ].map(parts => parts.map(texts => `(${texts.join('')})`)),
    ),
  }));
  const property = fc.property(expression, fc.constantFrom(...ANGLE_UNITS), (text, angleUnit) => {
    expect(evaluateText(text, angleUnit)).toMatch(OUTCOME);
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});
