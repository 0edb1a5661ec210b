import type en from '../locales/en';
import { EXPONENT_KEY, PARENTHESES_KEY } from '../model/editExpression';

interface SymbolKey {
  labelKey: keyof typeof en;
  /** The argument of `appendKey`. */
  input: string;
  symbol: string;
}

function defineKey(labelKey: keyof typeof en, input: string, symbol: string = input): SymbolKey {
  return { labelKey, input, symbol };
}

export const SYMBOL_KEYS = {
  add: defineKey('key.add', '+'),
  subtract: defineKey('key.subtract', '−'),
  multiply: defineKey('key.multiply', '×'),
  divide: defineKey('key.divide', '÷'),
  percent: defineKey('key.percent', '%'),
  parentheses: defineKey('key.parentheses', PARENTHESES_KEY, '( )'),
  openGroup: defineKey('key.openGroup', '('),
  closeGroup: defineKey('key.closeGroup', ')'),
  sine: defineKey('key.sine', 'sin(', 'sin'),
  cosine: defineKey('key.cosine', 'cos(', 'cos'),
  tangent: defineKey('key.tangent', 'tan(', 'tan'),
  naturalLogarithm: defineKey('key.naturalLogarithm', 'ln(', 'ln'),
  commonLogarithm: defineKey('key.commonLogarithm', 'log(', 'log'),
  power: defineKey('key.power', '^', 'x^y'),
  square: defineKey('key.square', '²', 'x²'),
  root: defineKey('key.squareRoot', '√', '√x'),
  factorial: defineKey('key.factorial', '!', 'x!'),
  pi: defineKey('key.pi', 'π'),
  eulerNumber: defineKey('key.eulerNumber', 'e'),
  exponent: defineKey('key.exponent', EXPONENT_KEY, 'EE'),
};

/** What replaces a key while "2nd" is on. */
export const SECOND_FUNCTION_KEYS = {
  sine: defineKey('key.arcsine', 'asin(', 'asin'),
  cosine: defineKey('key.arccosine', 'acos(', 'acos'),
  tangent: defineKey('key.arctangent', 'atan(', 'atan'),
  naturalLogarithm: defineKey('key.powerOfE', 'e^', 'e^x'),
  commonLogarithm: defineKey('key.powerOfTen', '10^', '10^x'),
  square: defineKey('key.cube', '³', 'x³'),
  root: defineKey('key.cubeRoot', 'cbrt(', '³√x'),
} satisfies Partial<typeof SYMBOL_KEYS>;
