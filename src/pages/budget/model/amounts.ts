import { ExactDecimal, listInterpretations, parseNumberText } from '../../../shared/numbers';

const MINOR_UNITS_PER_UNIT = 100;
const MAX_FRACTION_DIGIT_COUNT = 2;
const MAX_AMOUNT_TEXT_LENGTH = 100;
/** In minor units. A year of full months at this amount still sums to a safe integer. */
export const MAX_AMOUNT = 999_999_999_999;

type AmountFailure = 'notNumber' | 'tooManyDecimals' | 'ambiguous' | 'negative' | 'tooLarge';

type ParsedAmount =
  { amount: number; failure?: never } | { failure: AmountFailure; amount?: never };

/** Returns `amountText` in minor units. The result is the same in every region; blank text is 0. */
export function parseAmount(amountText: string): ParsedAmount {
  if (amountText.trim() === '') return { amount: 0 };
  if (amountText.length > MAX_AMOUNT_TEXT_LENGTH) return { failure: 'notNumber' };

  const decimalTexts = listInterpretations(amountText, parseNumberText);
  const decimalText = decimalTexts.at(0);
  if (decimalText === undefined || decimalText.includes('E')) return { failure: 'notNumber' };
  if (decimalText.startsWith('-')) return { failure: 'negative' };
  if (decimalTexts.length > 1) return { failure: 'ambiguous' };

  const [, fraction = ''] = decimalText.split('.');
  if (fraction.length > MAX_FRACTION_DIGIT_COUNT) return { failure: 'tooManyDecimals' };
  const amount = ExactDecimal.mul(decimalText, MINOR_UNITS_PER_UNIT);
  return amount.gt(MAX_AMOUNT) ? { failure: 'tooLarge' } : { amount: amount.toNumber() };
}

/** Returns `amount`, in minor units, as decimal text with two decimals. */
export function convertToDecimalText(amount: number): string {
  return ExactDecimal.div(amount, MINOR_UNITS_PER_UNIT).toFixed(MAX_FRACTION_DIGIT_COUNT);
}
