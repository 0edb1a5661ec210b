import fc from 'fast-check';
import { listInterpretations } from '../../../shared/numbers';
import { tokenizeText } from './tokenizeText';

function listExpressions(text) {
  return listInterpretations(text, tokenizeText).map(tokens => tokens.join(''));
}

it.each([
  ['1.234,56 * 2', '1234.56×2'],
  ['1,234 + 0.5', '1234+0.5'],
  ['1\u202f234,5 € / 3', '1234.5÷3'],
  ['=SQRT(2)**2', '√(2)^2'],
  ['3 x 4 =', '3×4'],
  ['arcsin(.5) - 2pi', 'asin(0.5)−2π'],
  ['5² + 1e-3', '5²+1E-3'],
])('reads the pasted text %j', (text, expected) => {
  expect(listExpressions(text)).toEqual([expected]);
});

it.each([
  '12 apples',
  '12 34',
  '1\n234',
  '5$100',
  '1,5 + 2.5',
  '2²³',
  '10 % 3',
  '1+',
  '2)',
  'log2(8)',
  'alert(1)',
])('rejects the pasted text %j', text => {
  expect(listExpressions(text)).toEqual([]);
});

it('never throws on arbitrary text', () => {
  const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,()+*/^eE !%-]*$/));
  const property = fc.property(text, value => {
    expect(() => listExpressions(value)).not.toThrow();
  });
  fc.assert(property, {
    seed: 7,
    numRuns: 500,
    examples: [['('.repeat(2000)], [')'.repeat(2000)]],
  });
});
