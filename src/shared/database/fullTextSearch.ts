import partition from 'lodash-es/partition';
import { splitSearchTerms } from '../lib';
import type { SqlValue } from '../services';

// Chinese and Japanese are written without spaces. Each character is indexed as a word, and a run
// of them is searched as a phrase.
const HAN_OR_KANA_RUN = /[\u3005\u3041-\u30ff\u3400-\u9fff\u{20000}-\u{323af}]+/gu;
// FTS5 drops Thai vowel signs and some emoji, so the index cannot find these.
const THAI_OR_EMOJI_RUN = /[\u0e01-\u0e5b\u{1f000}-\u{1faff}]+/gu;
const TOKEN_CHARACTER = /[\p{L}\p{N}]/u;
// A term of at most this length can match most rows.
const MAX_SHORT_TERM_LENGTH = 3;

export interface SearchCondition {
  /** An expression for a WHERE clause. It is true for every row if the search has no terms. */
  sql: string;
  parameters: SqlValue[];
}

function splitTerms(text: string): string[] {
  // Composed first, so that half-width kana fall in the ranges of `HAN_OR_KANA_RUN`.
  const printableText = text.normalize('NFKC').replace(/\p{Cc}/gu, ' ');
  return splitSearchTerms(
    printableText.replace(HAN_OR_KANA_RUN, ' $& ').replace(THAI_OR_EMOJI_RUN, ' $& '),
  );
}

function separateHanAndKana(text: string): string {
  return text.replace(HAN_OR_KANA_RUN, run => Array.from(run).join(' '));
}

function isIndexedTerm(term: string): boolean {
  return TOKEN_CHARACTER.test(term) && term.search(THAI_OR_EMOJI_RUN) === -1;
}

/** Returns the value of a row's `search_text` column, given its searchable fields. */
export function buildSearchText(fields: string[]): string {
  return separateHanAndKana(splitTerms(fields.join(' ')).join(' '));
}

/** A quoted string has no operators. The tokenizer drops a quotation mark, so a space replaces it. */
function buildPrefixQuery(term: string): string {
  return `"${separateHanAndKana(term).replaceAll('"', ' ')}"*`;
}

/**
 * Returns a condition that selects the rows of `table` that match every term of `searchText`.
 * A word is a prefix query on the index from `buildSearchIndex`. A term that the index cannot
 * hold (Thai, emoji, punctuation alone) is a substring scan. Do not alias `table`.
 */
export function buildSearchCondition(table: string, searchText: string): SearchCondition {
  const [indexedTerms, scannedTerms] = partition(
    [...new Set(splitTerms(searchText))],
    isIndexedTerm,
  );
  const parameters = scannedTerms.map(separateHanAndKana);
  const conditions = scannedTerms.map(() => `instr(${table}.search_text, ?) > 0`);

  if (indexedTerms.length > 0) {
    // The unary plus makes SQLite follow the index of the list's order until the LIMIT is reached,
    // instead of reading every matching row to sort it.
    const operator = indexedTerms.every(term => term.length <= MAX_SHORT_TERM_LENGTH) ? '+' : '';
    const index = `${table}_search`;
    conditions.push(
      `${operator}${table}.rowid IN (SELECT rowid FROM ${index} WHERE ${index} MATCH ?)`,
    );
    parameters.push(indexedTerms.map(buildPrefixQuery).join(' '));
  }
  return { sql: `(${conditions.join(' AND ') || 'TRUE'})`, parameters };
}
