export const METERS_PER_UNIT = { km: 1000, mi: 1609.344 };
export const KILOGRAMS_PER_UNIT = { kg: 1, lb: 0.45359237 };
