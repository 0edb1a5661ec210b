import { splitSearchTerms } from '../lib';
import type { SqlValue } from '../services';

// Thai, kana, Han ideographs and emoji are written without spaces, so FTS5 cannot split them.
const UNSEGMENTED_RUN =
  /[\u0e01-\u0e5b\u3005\u3041-\u30ff\u3400-\u9fff\u{1f000}-\u{1faff}\u{20000}-\u{323af}]+/gu;
const TOKEN_CHARACTER = /[\p{L}\p{N}]/u;

export interface SearchCondition {
  /** An expression for a WHERE clause. It is true for every row if the search has no terms. */
  sql: string;
  parameters: SqlValue[];
}

function splitTerms(text: string): string[] {
  // Composed first, so that half-width kana fall in the ranges of `UNSEGMENTED_RUN`.
  const printableText = text.normalize('NFKC').replace(/\p{Cc}/gu, ' ');
  return splitSearchTerms(printableText.replace(UNSEGMENTED_RUN, ' $& '));
}

function isIndexedTerm(term: string): boolean {
  return TOKEN_CHARACTER.test(term) && term.search(UNSEGMENTED_RUN) === -1;
}

/** Returns the value of a row's `search_text` column, given its searchable fields. */
export function buildSearchText(fields: string[]): string {
  return splitTerms(fields.join(' ')).join(' ');
}

/**
 * Returns a condition that selects the rows of `table` that match every term of `searchText`.
 * A word is a prefix query on the index from `buildSearchIndex`. A term that the index cannot
 * hold (Chinese, Japanese, punctuation alone) is a substring scan. Do not alias `table`.
 */
export function buildSearchCondition(table: string, searchText: string): SearchCondition {
  const terms = [...new Set(splitTerms(searchText))];
  const parameters = terms.filter(term => !isIndexedTerm(term));
  const conditions = parameters.map(() => `instr(${table}.search_text, ?) > 0`);

  // A quoted string has no operators. The tokenizer drops a quotation mark, so a space replaces it.
  const prefixQueries = terms.filter(isIndexedTerm).map(term => `"${term.replaceAll('"', ' ')}"*`);
  if (prefixQueries.length > 0) {
    const index = `${table}_search`;
    conditions.push(`${table}.rowid IN (SELECT rowid FROM ${index} WHERE ${index} MATCH ?)`);
    parameters.push(prefixQueries.join(' '));
  }
  return { sql: `(${conditions.join(' AND ') || 'TRUE'})`, parameters };
}
