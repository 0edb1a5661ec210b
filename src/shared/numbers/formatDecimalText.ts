export interface Separators {
  decimalSeparator: string;
  groupingSeparator: string;
}

/** Replaces the separators of `usText`, such as "1,234.5", with the region's. Adds no grouping. */
export function localizeSeparators(usText: string, separators: Separators): string {
  return usText.replace(/[.,]/g, mark =>
    mark === '.' ? separators.decimalSeparator : separators.groupingSeparator,
  );
}

/** Writes `decimalText`, which may be incomplete ("12."), for display. No digit is changed. */
export function formatDecimalText(decimalText: string, separators: Separators): string {
  const usText = decimalText.replace(/\d+/, integer => integer.replace(/\B(?=(\d{3})+$)/g, ','));
  return localizeSeparators(usText, separators);
}
