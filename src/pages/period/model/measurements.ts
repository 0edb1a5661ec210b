import ceil from 'lodash-es/ceil';
import floor from 'lodash-es/floor';
import round from 'lodash-es/round';
import type { Units } from '../../../entities/settings';
import { KILOGRAMS_PER_UNIT, parseDecimalInput } from '../../../shared/lib';

export const FIELD_BY_MEASUREMENT = { temperature: 'tempC', weight: 'weightKg' } as const;

export type Measurement = keyof typeof FIELD_BY_MEASUREMENT;
type MeasurementUnit = Units[Measurement];

const CELSIUS_LIMITS = { minimum: 34, maximum: 42 };
const KILOGRAM_LIMITS = { minimum: 20, maximum: 300 };

/** metric = (value − offset) × factor. The limits are metric. */
const SCALE_BY_UNIT = {
  celsius: { offset: 0, factor: 1, ...CELSIUS_LIMITS },
  fahrenheit: { offset: 32, factor: 5 / 9, ...CELSIUS_LIMITS },
  kg: { offset: 0, factor: 1, ...KILOGRAM_LIMITS },
  lb: { offset: 0, factor: KILOGRAMS_PER_UNIT.lb, ...KILOGRAM_LIMITS },
};

/** Basal thermometers show hundredths of a degree. */
export const DISPLAYED_DIGIT_COUNT = 2;
// Drops floating-point error at the limits, yet converts back to the same displayed digits.
const STORED_DIGIT_COUNT = 6;

export function convertFromMetric(metricValue: number, unit: MeasurementUnit): number {
  const { offset, factor } = SCALE_BY_UNIT[unit];
  return round(metricValue / factor + offset, DISPLAYED_DIGIT_COUNT);
}

/** Returns the metric value of `text`, or null unless it is a number within the limits. */
export function parseMeasurement(text: string, unit: MeasurementUnit): number | null {
  const { offset, factor, minimum, maximum } = SCALE_BY_UNIT[unit];
  const value = parseDecimalInput(text);
  if (value === null) return null;
  const metricValue = round((value - offset) * factor, STORED_DIGIT_COUNT);
  return metricValue >= minimum && metricValue <= maximum ? metricValue : null;
}

/** Rounded inwards to tenths, so that both limits are themselves accepted. */
export function getDisplayedLimits(unit: MeasurementUnit): { minimum: number; maximum: number } {
  const { minimum, maximum } = SCALE_BY_UNIT[unit];
  return {
    minimum: ceil(convertFromMetric(minimum, unit), 1),
    maximum: floor(convertFromMetric(maximum, unit), 1),
  };
}
