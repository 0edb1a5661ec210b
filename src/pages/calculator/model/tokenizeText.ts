import {
  CURRENCY_SIGN_PATTERN,
  normalizeNumerals,
  parseNumberText,
  type DecimalMark,
} from '../../../shared/numbers';
import { CalculationError } from './calculationError';
import { parseExpression } from './parseExpression';
import { closeGroups, MAX_TOKEN_COUNT, type Token } from './tokens';

const NUMBER_PATTERN = "[\\d.,]+(?:[' ]\\d[\\d.,]*)*(?:[eE][+-]?\\d+)?";
const FUNCTION_PATTERN = '(?:(?:arc|a)?(?:sin|cos|tan)|ln|log|cbrt) ?\\(';
// A run of superscripts is one lexeme, which is rejected: 2²³ is not (2²)³.
const LEXEME = new RegExp(`${NUMBER_PATTERN}|${FUNCTION_PATTERN}|sqrt|pi|\\*\\*|[²³]+|[^ ]`, 'gi');
const CURRENCY_SIGN = new RegExp(CURRENCY_SIGN_PATTERN, 'g');

const SYMBOLS_BY_ALIAS = new Map([
  ['-', '−'],
  ['*', '×'],
  ['x', '×'],
  ['⋅', '×'],
  ['/', '÷'],
  ['**', '^'],
  ['pi', 'π'],
  ['sqrt', '√'],
]);

function convertLexeme(lexeme: string, decimalMark: DecimalMark): string | null {
  if (/^[\d.,]/.test(lexeme)) return parseNumberText(lexeme, decimalMark);
  const name = lexeme.toLowerCase().replace(' ', '').replace('arc', 'a');
  return SYMBOLS_BY_ALIAS.get(name) ?? name;
}

function isWellFormed(tokens: Token[]): boolean {
  try {
    parseExpression(tokens);
    return true;
  } catch (error) {
    if (error instanceof CalculationError) return false;
    throw error;
  }
}

/** Returns the tokens of pasted `text`, or null unless all of it is one well-formed expression. */
export function tokenizeText(text: string, decimalMark: DecimalMark): Token[] | null {
  const lexemes = normalizeNumerals(text)
    .replace(/^=|=$/g, '')
    .replace(CURRENCY_SIGN, '$')
    .match(LEXEME);
  const tokens = (lexemes ?? [])
    .filter(lexeme => lexeme !== '$')
    .map(lexeme => convertLexeme(lexeme, decimalMark));
  if (!tokens.every(token => token !== null)) return null;
  // Overlong input is left for `isWithinLimits` to refuse: parsing it could exhaust the stack.
  return tokens.length > MAX_TOKEN_COUNT || isWellFormed(tokens) ? closeGroups(tokens) : null;
}
