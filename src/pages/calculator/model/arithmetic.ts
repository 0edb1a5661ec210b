import type { Decimal } from 'decimal.js';
import { ExactDecimal } from '../../../shared/numbers';
import { CalculationError } from './calculationError';

/** A number whose true value lies within `errorBound` of `value`. */
export interface Approximation {
  value: Decimal;
  errorBound: Decimal;
}

export const MAX_EXPONENT = 9999;

/** For functions that sum a series, which is too slow on Hermes at `ExactDecimal`'s precision. */
export const SeriesDecimal = ExactDecimal.clone({ precision: 50 });
/** For error bounds, of which only the magnitude matters. */
export const BoundDecimal = ExactDecimal.clone({ precision: 7, rounding: ExactDecimal.ROUND_UP });

// Each relative error leaves two guard digits for the rounding of an argument.
const ROUNDING_ERROR = new BoundDecimal(`1e-${ExactDecimal.precision - 2}`);
export const SERIES_ERROR = new BoundDecimal(`1e-${SeriesDecimal.precision - 2}`);
// One digit beyond the 21 that a result can show.
const MAX_RELATIVE_ERROR = new BoundDecimal('1e-22');

/**
 * Completes an operation. `inheritedError` is what the operands' errors add to `rawValue`. A value
 * within its error of an integer becomes that integer, which makes sin(π) and √2² − 2 exactly 0.
 * Throws if the value is out of range, or if the error reaches the digits that are shown.
 */
export function createApproximation(
  rawValue: Decimal.Value,
  inheritedError: Decimal.Value = 0,
  relativeError: Decimal = ROUNDING_ERROR,
): Approximation {
  const computed = new ExactDecimal(rawValue);
  if (!computed.isFinite() || computed.e > MAX_EXPONENT) throw new CalculationError('overflow');

  const errorBound = relativeError.times(computed).abs().plus(inheritedError);
  const integer = computed.round();
  const value = computed.minus(integer).abs().lte(errorBound) ? integer : computed;
  if (value.e < -MAX_EXPONENT) throw new CalculationError('underflow');

  const tolerance = MAX_RELATIVE_ERROR.times(value.isZero() ? 1 : value.abs());
  if (errorBound.gt(tolerance)) throw new CalculationError('precisionLoss');
  return { value, errorBound };
}

/** Returns the error that `operand` causes in a result whose derivative by it is `derivative`. */
export function propagateError(operand: Approximation, derivative: Decimal.Value): Decimal {
  return operand.errorBound.times(derivative).abs();
}

export function negateValue({ value, errorBound }: Approximation): Approximation {
  return { value: value.negated(), errorBound };
}

export function addValues(left: Approximation, right: Approximation): Approximation {
  return createApproximation(left.value.plus(right.value), left.errorBound.plus(right.errorBound));
}

export function subtractValues(left: Approximation, right: Approximation): Approximation {
  return addValues(left, negateValue(right));
}

export function multiplyValues(left: Approximation, right: Approximation): Approximation {
  const inheritedError = propagateError(left, right.value)
    .plus(propagateError(right, left.value))
    .plus(left.errorBound.times(right.errorBound));
  return createApproximation(left.value.times(right.value), inheritedError);
}

export function divideValues(left: Approximation, right: Approximation): Approximation {
  if (right.value.isZero()) throw new CalculationError('divisionByZero');
  const quotient = left.value.div(right.value);
  const numeratorError = left.errorBound.plus(propagateError(right, quotient));
  return createApproximation(quotient, numeratorError.div(right.value.abs()));
}
