import { Decimal } from 'decimal.js';

/** Arithmetic whose results are exact up to 200 significant digits. */
export const ExactDecimal = Decimal.clone({ precision: 200 });

export const PI = ExactDecimal.acos(-1);

// Below this power of ten, leading zeros are too many to count by eye.
const MIN_POSITIONAL_EXPONENT = -9;

export interface DigitLimits {
  /** A value with at most this many digits is written in full. */
  exactDigitCount: number;
  /** A longer value is rounded, half away from zero, to this many significant digits. */
  roundedDigitCount: number;
}

/** Returns `value` as decimal text, with an exponent wherever zeros would replace rounded digits. */
export function roundToDecimalText(value: Decimal, limits: DigitLimits): string {
  const { exactDigitCount, roundedDigitCount } = limits;
  const digitCount = value.precision(true) <= exactDigitCount ? exactDigitCount : roundedDigitCount;
  const rounded = value.toSignificantDigits(digitCount);
  const isPositional = rounded.e >= MIN_POSITIONAL_EXPONENT && rounded.e < digitCount;
  return isPositional ? rounded.toFixed() : rounded.toExponential().replace(/e\+?/, 'E');
}
