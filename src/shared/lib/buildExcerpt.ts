import { normalizeSearchText, splitSearchTerms } from './searchText';

const EXCERPT_LENGTH = 160;
// A match within this many characters of the start is already visible in a list row.
const VISIBLE_LENGTH = 40;
const LEADING_CONTEXT_LENGTH = 20;
const MAX_SCANNED_LENGTH = 20_000;
// Any run of whitespace but a single space, which needs no replacement.
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;

/** Returns how many characters of a record's text `buildExcerpt` reads for `searchText`. */
export function getExcerptSourceLength(searchText: string): number {
  return searchText === '' ? EXCERPT_LENGTH : MAX_SCANNED_LENGTH;
}

function findTermIndex(text: string, term: string): number {
  // Most matches differ from `term` only in case, and removing accents costs three more passes.
  const index = text.toLowerCase().indexOf(term);
  return index === -1 ? normalizeSearchText(text).indexOf(term) : index;
}

function findStartIndex(text: string, searchText: string): number {
  const term = splitSearchTerms(searchText).at(0);
  const matchIndex = term === undefined ? 0 : findTermIndex(text, term);
  if (matchIndex < VISIBLE_LENGTH) return 0;
  // Normalising lengthens a few characters, such as "…", so `matchIndex` can lie past the end.
  const contextIndex = Math.max(0, Math.min(matchIndex, text.length) - LEADING_CONTEXT_LENGTH);
  return contextIndex + text.slice(contextIndex, matchIndex).search(/\s/) + 1;
}

/** Returns one line of `text`, starting just before the first term of `searchText` if it has one. */
export function buildExcerpt(text: string, searchText: string): string {
  const trimmedText = text.trim();
  const startIndex = findStartIndex(trimmedText, searchText);
  const excerpt = trimmedText
    .slice(startIndex, startIndex + EXCERPT_LENGTH)
    // Either end of the slice can split a surrogate pair.
    .replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '')
    .replace(IRREGULAR_WHITESPACE, ' ')
    .trim();
  return startIndex > 0 ? `…${excerpt}` : excerpt;
}
