import { normalizeNumerals } from '../numbers/normalizeNumerals';

/**
 * Reads a small number that the user typed, with a dot or a comma as its decimal separator.
 * Returns null for anything else, including thousands separators.
 */
export function parseDecimalInput(text: string): number | null {
  const normalizedText = normalizeNumerals(text).replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
