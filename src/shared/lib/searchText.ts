const SORT_KEY_DIGIT_COUNT = 12;

/** Returns `text` in the form that searches compare: lower case, without accents. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

/** Returns the normalised words of a search that the user typed. */
export function splitSearchTerms(searchText: string): string[] {
  return normalizeSearchText(searchText).split(/\s+/).filter(Boolean);
}

/** Returns a key whose binary order ignores case and accents, and puts "2" before "10". */
export function buildSortKey(text: string): string {
  return normalizeSearchText(text).replace(/\d+/g, digits =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}
