import type { Decimal } from 'decimal.js';
import { ExactDecimal } from '../../../shared/numbers';
import {
  BoundDecimal,
  createApproximation,
  divideValues,
  MAX_EXPONENT,
  multiplyValues,
  negateValue,
  propagateError,
  SERIES_ERROR,
  SeriesDecimal,
  type Approximation,
} from './arithmetic';
import { CalculationError } from './calculationError';

const MAX_NATURAL_LOGARITHM = (MAX_EXPONENT + 2) * Math.LN10;
// 3249! exceeds MAX_EXPONENT.
const MAX_FACTORIAL_OPERAND = 3248;
const MAX_ODD_DENOMINATOR = 99;

/** Indexed by operand. The live result would otherwise repeat thousands of products on each key. */
const factorialCache: Decimal[] = [new ExactDecimal(1)];

function raiseZero(exponent: Approximation): Approximation {
  if (exponent.value.isZero()) throw new CalculationError('undefined');
  if (exponent.value.lt(0)) throw new CalculationError('divisionByZero');
  return createApproximation(0);
}

function raisePositiveBase(base: Approximation, exponent: Approximation): Approximation {
  const baseLogarithm = BoundDecimal.ln(base.value);
  const powerLogarithm = baseLogarithm.times(exponent.value);
  if (powerLogarithm.abs().gt(MAX_NATURAL_LOGARITHM)) {
    throw new CalculationError(powerLogarithm.gt(0) ? 'overflow' : 'underflow');
  }

  // decimal.js raises to a safe integer by squaring, and to any other exponent by a series.
  const isSeries = !exponent.value.isInteger() || exponent.value.abs().gt(Number.MAX_SAFE_INTEGER);
  const power = (isSeries ? SeriesDecimal : ExactDecimal).pow(base.value, exponent.value);
  const inheritedError = propagateError(base, BoundDecimal.div(exponent.value, base.value))
    .plus(propagateError(exponent, baseLogarithm))
    .times(power);
  return createApproximation(power, inheritedError, isSeries ? SERIES_ERROR : undefined);
}

/** A negative base has a real power only if `exponent` is a fraction with an odd denominator. */
function findNumerator(exponent: Approximation): Decimal {
  for (let denominator = 1; denominator <= MAX_ODD_DENOMINATOR; denominator += 2) {
    const { value } = multiplyValues(exponent, createApproximation(denominator));
    if (value.isInteger()) return value;
  }
  throw new CalculationError('notReal');
}

function raiseNegativeBase(base: Approximation, exponent: Approximation): Approximation {
  // The sign depends on the exponent's last integer digit.
  if (exponent.errorBound.gte(0.5)) throw new CalculationError('precisionLoss');
  const isEven = findNumerator(exponent).mod(2).isZero();
  const magnitude = raisePositiveBase(negateValue(base), exponent);
  return isEven ? magnitude : negateValue(magnitude);
}

export function computePower(base: Approximation, exponent: Approximation): Approximation {
  if (base.value.isZero()) return raiseZero(exponent);
  return base.value.gt(0) ? raisePositiveBase(base, exponent) : raiseNegativeBase(base, exponent);
}

export function computeRoot(operand: Approximation, degree: 2 | 3): Approximation {
  const { value } = operand;
  if (value.isZero()) return operand;
  if (degree === 2 && value.lt(0)) throw new CalculationError('notReal');
  const root = degree === 2 ? value.sqrt() : value.cbrt();
  const derivative = BoundDecimal.div(root, value).div(degree);
  return createApproximation(root, propagateError(operand, derivative));
}

export function computeNaturalLogarithm({ value, errorBound }: Approximation): Approximation {
  if (value.lte(0)) throw new CalculationError(value.isZero() ? 'undefined' : 'notReal');
  return createApproximation(SeriesDecimal.ln(value), errorBound.div(value), SERIES_ERROR);
}

export function computeCommonLogarithm(operand: Approximation): Approximation {
  const base = createApproximation(10);
  return divideValues(computeNaturalLogarithm(operand), computeNaturalLogarithm(base));
}

export function computeFactorial({ value }: Approximation): Approximation {
  if (!value.isInteger() || value.lt(0)) throw new CalculationError('factorialDomain');
  if (value.gt(MAX_FACTORIAL_OPERAND)) throw new CalculationError('overflow');
  const operand = value.abs().toNumber();
  for (let factor = factorialCache.length; factor <= operand; factor++) {
    factorialCache.push(factorialCache[factor - 1].times(factor));
  }
  const factorial = createApproximation(factorialCache[operand]);
  // Each of the `operand` products was rounded once.
  return { ...factorial, errorBound: factorial.errorBound.times(operand) };
}
