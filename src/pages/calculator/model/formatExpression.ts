import {
  ExactDecimal,
  formatDecimalText,
  roundToDecimalText,
  type DigitLimits,
  type Separators,
} from '../../../shared/numbers';
import { getNumberText, isOneOf, isOperandEnd, type ResultToken, type Token } from './tokens';

const DIGIT_LIMITS: DigitLimits = { exactDigitCount: 21, roundedDigitCount: 15 };

/** Returns `result` as the decimal text that is shown and copied. */
export function roundResult(result: ResultToken): string {
  const value = new ExactDecimal(result.value);
  const errorBound = new ExactDecimal(result.errorBound);
  if (value.isZero() || errorBound.isZero()) return roundToDecimalText(value, DIGIT_LIMITS);
  // Digits within the error bound are noise, which would make a short exact value look long.
  const reliableValue = value.toSignificantDigits(Math.max(value.e - errorBound.e - 1, 1));
  return roundToDecimalText(reliableValue, DIGIT_LIMITS);
}

export function formatResult(result: ResultToken, separators: Separators): string {
  return formatDecimalText(roundResult(result), separators);
}

export function formatExpression(tokens: Token[], separators: Separators): string {
  function formatToken(token: Token, index: number): string {
    if (typeof token === 'object') {
      const resultText = formatResult(token, separators);
      return resultText.startsWith('-') ? `(−${resultText.slice(1)})` : resultText;
    }
    if (getNumberText(token) !== null) return formatDecimalText(token, separators);
    const isInfix = isOneOf(token, ['+', '−', '×', '÷']) && isOperandEnd(tokens[index - 1]);
    return isInfix ? ` ${token} ` : token;
  }

  return tokens.map(formatToken).join('');
}
