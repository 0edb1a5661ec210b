import type { Decimal } from 'decimal.js';
import { ExactDecimal, roundToDecimalText, type DigitLimits } from '../../../shared/numbers';
import type { Unit, UnitPair } from './unit';

const DIGIT_LIMITS: DigitLimits = { exactDigitCount: 16, roundedDigitCount: 10 };
// Rounding to this many digits removes the error of a factor that does not terminate.
const RELIABLE_DIGIT_COUNT = 100;

export type Conversion =
  | { value: Decimal; decimalText: string; failure?: never }
  | { failure: 'belowAbsoluteZero' | 'notPositive' };

function convertToBase(value: Decimal.Value, unit: Unit): Decimal {
  if (unit.isReciprocal) return ExactDecimal.div(unit.factor, value);
  return ExactDecimal.add(value, unit.offset).times(unit.factor);
}

function convertFromBase(baseValue: Decimal, unit: Unit): Decimal {
  if (unit.isReciprocal) return ExactDecimal.div(unit.factor, baseValue);
  return baseValue.div(unit.factor).minus(unit.offset);
}

export function convertValue(sourceValue: Decimal.Value, pair: UnitPair): Conversion {
  const { categoryId, source, target } = pair;
  if (categoryId === 'fuel' && new ExactDecimal(sourceValue).lte(0)) {
    return { failure: 'notPositive' };
  }
  const baseValue = convertToBase(sourceValue, source);
  if (categoryId === 'temperature' && baseValue.lt(0)) return { failure: 'belowAbsoluteZero' };
  const value = convertFromBase(baseValue, target);
  const reliableValue = value.toSignificantDigits(RELIABLE_DIGIT_COUNT);
  return { value, decimalText: roundToDecimalText(reliableValue, DIGIT_LIMITS) };
}
