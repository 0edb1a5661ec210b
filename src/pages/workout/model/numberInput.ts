import round from 'lodash-es/round';
import type { WeightUnit } from '../../../entities/workout';
import { KILOGRAMS_PER_UNIT, parseDecimalInput } from '../../../shared/lib';

export const MAX_WEIGHT_BY_UNIT: Record<WeightUnit, number> = { kg: 1000, lb: 2205 };
export const MAX_REP_COUNT = 999;
const FRACTION_DIGIT_COUNT = 2;

/** Returns null unless `text` is a number in 0..`maximum` with at most 2 decimals. */
export function parseQuantity(text: string, maximum: number): number | null {
  const value = parseDecimalInput(text.trim());
  // Three digits after a separator can be a thousands group, as in "1,000".
  const hasExcessDigits = /[.,]\d{3}/.test(text);
  return value === null || hasExcessDigits || value < 0 || value > maximum ? null : value;
}

export function parseWholeNumber(text: string, maximum: number): number | null {
  const value = parseQuantity(text, maximum);
  return Number.isInteger(value) ? value : null;
}

/** The inverse of `parseQuantity`, which accepts no thousands separator. */
export function formatQuantity(value: number, decimalSeparator: string): string {
  return String(round(value, FRACTION_DIGIT_COUNT)).replace('.', decimalSeparator);
}

/** An empty field is the user's body weight alone, 0. */
export function parseWeightKg(text: string, unit: WeightUnit): number | null {
  const weight = parseQuantity(text.trim() || '0', MAX_WEIGHT_BY_UNIT[unit]);
  return weight === null ? null : weight * KILOGRAMS_PER_UNIT[unit];
}

export function formatWeightInput(
  weightKg: number,
  unit: WeightUnit,
  decimalSeparator: string,
): string {
  return formatQuantity(weightKg / KILOGRAMS_PER_UNIT[unit], decimalSeparator);
}

export function parseRepCount(text: string): number | null {
  const repCount = parseWholeNumber(text, MAX_REP_COUNT);
  return repCount === 0 ? null : repCount;
}
