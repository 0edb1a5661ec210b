export const MAX_INPUT_DIGIT_COUNT = 40;

export function countDigits(decimalText: string): number {
  return decimalText.replace(/\D/g, '').length;
}

/** Returns `decimalText` after typing `character`, a digit or ".". A misplaced "." is ignored. */
export function appendCharacter(decimalText: string, character: string): string {
  if (character === '.') return /[.E]/.test(decimalText) ? decimalText : appendPoint(decimalText);
  return decimalText.replace(/^(-?)0$/, '$1') + character;
}

function appendPoint(integerText: string): string {
  return /\d/.test(integerText) ? `${integerText}.` : `${integerText}0.`;
}
