import type { Decimal } from 'decimal.js';
import { PI } from '../../../shared/numbers';
import {
  addValues,
  BoundDecimal,
  createApproximation,
  divideValues,
  multiplyValues,
  negateValue,
  propagateError,
  SERIES_ERROR,
  SeriesDecimal,
  subtractValues,
  type Approximation,
} from './arithmetic';
import { CalculationError } from './calculationError';
import type { AngleUnit } from './tokens';

const HALF_TURNS: Record<AngleUnit, Approximation> = {
  degrees: createApproximation(180),
  radians: createApproximation(PI),
};

const RADIANS_PER_UNIT: Record<AngleUnit, Approximation> = {
  degrees: divideValues(HALF_TURNS.radians, HALF_TURNS.degrees),
  radians: createApproximation(1),
};

export function computeSine(angle: Approximation, unit: AngleUnit): Approximation {
  // Half turns are removed at full precision, so that each zero of the sine is found exactly.
  const halfTurnCount = angle.value.div(HALF_TURNS[unit].value).round();
  const offset = multiplyValues(HALF_TURNS[unit], createApproximation(halfTurnCount));
  const radians = multiplyValues(subtractValues(angle, offset), RADIANS_PER_UNIT[unit]);
  const argument = radians.value.toSignificantDigits(SeriesDecimal.precision);
  const sine = createApproximation(SeriesDecimal.sin(argument), radians.errorBound, SERIES_ERROR);
  return halfTurnCount.mod(2).isZero() ? sine : negateValue(sine);
}

export function computeCosine(angle: Approximation, unit: AngleUnit): Approximation {
  const quarterTurn = divideValues(HALF_TURNS[unit], createApproximation(2));
  return computeSine(addValues(angle, quarterTurn), unit);
}

export function computeTangent(angle: Approximation, unit: AngleUnit): Approximation {
  const cosine = computeCosine(angle, unit);
  if (cosine.value.isZero()) throw new CalculationError('undefined');
  return divideValues(computeSine(angle, unit), cosine);
}

function convertRadians(radians: Decimal, inheritedError: Decimal, unit: AngleUnit): Approximation {
  const angle = createApproximation(radians, inheritedError, SERIES_ERROR);
  return divideValues(angle, RADIANS_PER_UNIT[unit]);
}

export function invertSinusoid(
  functionName: 'asin' | 'acos',
  operand: Approximation,
  unit: AngleUnit,
): Approximation {
  const { value } = operand;
  if (value.abs().gt(1)) throw new CalculationError('notReal');
  const complement = BoundDecimal.sub(1, value.times(value)).sqrt();
  // The derivative is infinite at ±1, where the operand is taken as exact.
  const derivative = complement.isZero() ? 0 : BoundDecimal.div(1, complement);
  const radians = SeriesDecimal[functionName](value);
  return convertRadians(radians, propagateError(operand, derivative), unit);
}

export function computeArctangent(operand: Approximation, unit: AngleUnit): Approximation {
  const { value } = operand;
  const derivative = BoundDecimal.div(1, value.times(value).plus(1));
  return convertRadians(SeriesDecimal.atan(value), propagateError(operand, derivative), unit);
}
