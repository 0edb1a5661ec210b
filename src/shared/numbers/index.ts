export * from './editDecimalText';
export * from './exactDecimal';
export * from './formatDecimalText';
export * from './normalizeNumerals';
export * from './parseNumberText';
