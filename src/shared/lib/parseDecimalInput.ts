/**
 * Reads a small number that the user typed, with a dot or a comma as its decimal separator.
 * Returns null for anything else, including thousands separators.
 */
export function parseDecimalInput(text: string): number | null {
  const normalizedText = text.normalize('NFKC').trim().replace(',', '.').replace('−', '-');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
