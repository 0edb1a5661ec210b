export const MAX_TOKEN_COUNT = 200;

export const ANGLE_UNITS = ['degrees', 'radians'] as const;
export type AngleUnit = (typeof ANGLE_UNITS)[number];

export const BINARY_OPERATORS = ['+', '−', '×', '÷', '^'] as const;
export const POSTFIX_OPERATORS = ['%', '!', '²', '³'] as const;
export const CONSTANTS = ['π', 'e'] as const;
const ANGLE_FUNCTIONS = ['sin(', 'cos(', 'tan(', 'asin(', 'acos(', 'atan('] as const;
/** The tokens that ")" closes. */
export const GROUP_OPENERS = ['(', 'ln(', 'log(', 'cbrt(', ...ANGLE_FUNCTIONS] as const;

export type BinaryOperator = (typeof BINARY_OPERATORS)[number];
export type Constant = (typeof CONSTANTS)[number];
export type UnaryOperator =
  '−' | '√' | (typeof POSTFIX_OPERATORS)[number] | (typeof GROUP_OPENERS)[number];

/** An earlier result with all its digits and its error bound, so that 1 ÷ 3 = × 3 gives 1. */
export interface ResultToken {
  value: string;
  errorBound: string;
}

/** A string is a symbol, or a typed number as decimal text, which may be incomplete ("1E-"). */
export type Token = string | ResultToken;

export function isOneOf<Member extends string>(
  token: Token | undefined,
  members: readonly Member[],
): token is Member {
  return members.some(member => member === token);
}

/** Returns the text of `token` if it is a typed number, and otherwise null. */
export function getNumberText(token: Token | undefined): string | null {
  return typeof token === 'string' && /^\d/.test(token) ? token : null;
}

/** True if a binary or postfix operator can follow `token`. */
export function isOperandEnd(token: Token | undefined): boolean {
  return (
    typeof token === 'object' ||
    getNumberText(token) !== null ||
    isOneOf(token, [')', ...CONSTANTS, ...POSTFIX_OPERATORS])
  );
}

export function hasAngleFunction(tokens: Token[]): boolean {
  return tokens.some(token => isOneOf(token, ANGLE_FUNCTIONS));
}

export function countOpenGroups(tokens: Token[]): number {
  const openerCount = tokens.filter(token => isOneOf(token, GROUP_OPENERS)).length;
  return openerCount - tokens.filter(token => token === ')').length;
}

export function closeGroups(tokens: Token[]): Token[] {
  return [...tokens, ...Array.from({ length: countOpenGroups(tokens) }, () => ')')];
}
