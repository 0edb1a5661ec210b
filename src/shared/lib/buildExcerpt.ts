import { normalizeSearchText, splitSearchTerms } from './searchText';

const EXCERPT_LENGTH = 160;
// A match within this many characters of the start is already visible in a list row.
const VISIBLE_LENGTH = 40;
const LEADING_CONTEXT_LENGTH = 20;
const MAX_SCANNED_LENGTH = 20_000;

/** Returns how many characters of a record's text `buildExcerpt` reads for `searchText`. */
export function getExcerptSourceLength(searchText: string): number {
  return searchText === '' ? EXCERPT_LENGTH : MAX_SCANNED_LENGTH;
}

function findStartIndex(line: string, searchText: string): number {
  const term = splitSearchTerms(searchText).at(0);
  const matchIndex = term === undefined ? 0 : normalizeSearchText(line).indexOf(term);
  if (matchIndex < VISIBLE_LENGTH) return 0;
  // Normalising lengthens a few characters, such as "…", so `matchIndex` can lie past the end.
  const contextIndex = Math.max(0, Math.min(matchIndex, line.length) - LEADING_CONTEXT_LENGTH);
  return contextIndex + line.slice(contextIndex, matchIndex).indexOf(' ') + 1;
}

/** Returns one line of `text`, starting just before the first term of `searchText` if it has one. */
export function buildExcerpt(text: string, searchText: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const startIndex = findStartIndex(line, searchText);
  const excerpt = line
    .slice(startIndex, startIndex + EXCERPT_LENGTH)
    // Either end of the slice can split a surrogate pair.
    .replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}
