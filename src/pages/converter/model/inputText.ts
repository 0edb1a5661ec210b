import { z } from 'zod';
import { ExactDecimal, MAX_INPUT_DIGIT_COUNT } from '../../../shared/numbers';
import { defineSetting } from '../../../shared/storage';

/** The value to convert, as decimal text without an exponent. It always holds a digit. */
export const inputSetting = defineSetting(
  'converter.input',
  z.string().regex(/^-?\d+(\.\d*)?$/),
  '1',
);

export function toggleSign(inputText: string): string {
  return inputText.startsWith('-') ? inputText.slice(1) : `-${inputText}`;
}

export function removeLastCharacter(inputText: string): string {
  const remainingText = inputText.slice(0, -1);
  return /\d/.test(remainingText) ? remainingText : '0';
}

/** Returns `decimalText` without an exponent, or null if the exponent is too large to expand. */
export function expandExponent(decimalText: string): string | null {
  const [, exponent = '0'] = decimalText.split('E');
  if (Math.abs(Number(exponent)) > MAX_INPUT_DIGIT_COUNT) return null;
  return new ExactDecimal(decimalText).toFixed();
}
