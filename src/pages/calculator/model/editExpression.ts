import { appendCharacter, countDigits, MAX_INPUT_DIGIT_COUNT } from '../../../shared/numbers';
import {
  BINARY_OPERATORS,
  countOpenGroups,
  getNumberText,
  isOneOf,
  isOperandEnd,
  MAX_TOKEN_COUNT,
  POSTFIX_OPERATORS,
  type BinaryOperator,
  type Token,
} from './tokens';

/** Closes a group where one can be closed, and otherwise opens one. */
export const PARENTHESES_KEY = '()';
export const EXPONENT_KEY = 'E';

const OVERLONG_EXPONENT = /E-?\d{5}/;

/** True if `key` takes the preceding operand, and so continues from a finished result. */
export function isContinuationKey(key: string): boolean {
  return isOneOf(key, [...BINARY_OPERATORS, ...POSTFIX_OPERATORS]);
}

export function isWithinLimits(tokens: Token[]): boolean {
  const numberTexts = tokens.map(getNumberText).filter(text => text !== null);
  return (
    tokens.length + countOpenGroups(tokens) <= MAX_TOKEN_COUNT &&
    numberTexts.every(
      text => countDigits(text) <= MAX_INPUT_DIGIT_COUNT && !OVERLONG_EXPONENT.test(text),
    )
  );
}

function replaceLastToken(tokens: Token[], token: Token): Token[] {
  return [...tokens.slice(0, -1), token];
}

/** Drops a trailing point or an empty exponent from the last number. */
function finishNumber(tokens: Token[]): Token[] {
  const numberText = getNumberText(tokens.at(-1));
  if (numberText === null) return tokens;
  return replaceLastToken(tokens, numberText.replace(/\.?(E-?)?$/, ''));
}

/** Appends `operand` as one factor: in parentheses if it is compound, after "×" if one is due. */
export function appendOperand(tokens: Token[], operand: Token[]): Token[] {
  if (tokens.length === 0) return operand;
  // In parentheses, the percentage of 100 + 15% would no longer be a share of 100.
  const isCompound = operand.filter(token => token !== '%').length > 1;
  const factor = isCompound ? ['(', ...operand, ')'] : operand;
  return [...finishNumber(tokens), ...(isOperandEnd(tokens.at(-1)) ? ['×'] : []), ...factor];
}

function appendBinaryOperator(tokens: Token[], operator: BinaryOperator): Token[] {
  const lastToken = tokens.at(-1);
  const isSign = operator === '−' && lastToken !== '+' && lastToken !== '−';
  if (isOperandEnd(lastToken) || isSign) return [...tokens, operator];
  if (lastToken === undefined) return ['0', operator];
  if (!isOneOf(lastToken, BINARY_OPERATORS)) return tokens;
  return appendBinaryOperator(tokens.slice(0, -1), operator);
}

function appendSymbol(tokens: Token[], symbol: string): Token[] {
  const isAfterOperand = isOperandEnd(tokens.at(-1));
  const canCloseGroup = isAfterOperand && countOpenGroups(tokens) > 0;
  if (isOneOf(symbol, BINARY_OPERATORS)) return appendBinaryOperator(tokens, symbol);
  if (symbol === PARENTHESES_KEY) return [...tokens, canCloseGroup ? ')' : '('];
  if (symbol === ')' && !canCloseGroup) return tokens;
  if (isOneOf(symbol, POSTFIX_OPERATORS) && !isAfterOperand) return tokens;
  return [...tokens, symbol];
}

function appendExponent(tokens: Token[]): Token[] {
  const numberText = getNumberText(tokens.at(-1));
  if (numberText === null) return appendOperand(tokens, ['1E']);
  return numberText.includes('E') ? tokens : replaceLastToken(tokens, `${numberText}E`);
}

/**
 * Returns `tokens` after a press of `key`: a digit, ".", a symbol, or a base with its operator
 * ("10^"). A key that cannot follow the last token is ignored.
 */
export function appendKey(tokens: Token[], key: string): Token[] {
  const numberText = getNumberText(tokens.at(-1));
  if (/^[\d.]$/.test(key)) {
    return numberText === null
      ? appendOperand(tokens, [appendCharacter('', key)])
      : replaceLastToken(tokens, appendCharacter(numberText, key));
  }
  if (key === EXPONENT_KEY) return appendExponent(tokens);
  if (key === '−' && numberText?.endsWith('E')) return replaceLastToken(tokens, `${numberText}-`);
  if (key === '+' && numberText?.endsWith('E')) return tokens;
  if (/^.+\^$/.test(key)) return [...appendOperand(tokens, [key.slice(0, -1)]), '^'];
  return appendSymbol(finishNumber(tokens), key);
}

/** Removes one character of a typed number, or one whole token of another kind. */
export function removeLastKey(tokens: Token[]): Token[] {
  const remainingText = getNumberText(tokens.at(-1))?.slice(0, -1);
  return remainingText ? replaceLastToken(tokens, remainingText) : tokens.slice(0, -1);
}
