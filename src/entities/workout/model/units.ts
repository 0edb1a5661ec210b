import type { KILOGRAMS_PER_UNIT, METERS_PER_UNIT } from '../../../shared/lib';

export type DistanceUnit = keyof typeof METERS_PER_UNIT;
export type WeightUnit = keyof typeof KILOGRAMS_PER_UNIT;
