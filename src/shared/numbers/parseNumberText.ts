import { normalizeNumerals } from './normalizeNumerals';

export type DecimalMark = '.' | ',';

/** Parses `text` on the assumption that it uses `decimalMark`. Returns null if it cannot. */
export type TextParser<Value> = (text: string, decimalMark: DecimalMark) => Value | null;

const DECIMAL_MARKS: DecimalMark[] = ['.', ','];

/** The cent sign is excluded, because it scales the number. */
export const CURRENCY_SIGN_PATTERN = '(?:[A-Z]{0,2}\\$|[£¥฿\\u20a0-\\u20c0])';

const LEADING_CURRENCY_SIGN = new RegExp(`^([+-]?)${CURRENCY_SIGN_PATTERN} ?`);
const TRAILING_CURRENCY_SIGN = new RegExp(` ?${CURRENCY_SIGN_PATTERN}$`);
const NUMBER_PARTS = /^([+-]?)([\d.,' ]+)(?:e([+-]?\d+))?$/i;
const THOUSANDS_GROUPS = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPS = /^[1-9]\d?(,\d{2})+,\d{3}$/;

function isIntegerText(text: string): boolean {
  return /^\d*$/.test(text) || THOUSANDS_GROUPS.test(text) || INDIAN_GROUPS.test(text);
}

/** Returns one number as decimal text ("-1234.50", "1.5E-7"), or null if `text` is not one. */
export function parseNumberText(text: string, decimalMark: DecimalMark): string | null {
  const match = NUMBER_PARTS.exec(
    normalizeNumerals(text)
      .replace(LEADING_CURRENCY_SIGN, '$1')
      .replace(TRAILING_CURRENCY_SIGN, ''),
  );
  if (!match) return null;

  const [, sign, mantissa, exponent] = match;
  const [integer, ...fractions] = mantissa.split(decimalMark);
  const fraction = fractions.join(decimalMark);
  if (!/\d/.test(mantissa) || !isIntegerText(integer) || !/^\d*$/.test(fraction)) return null;

  return [
    sign.replace('+', ''),
    integer.replace(/\D/g, '').replace(/^0+/, '') || '0',
    fraction && `.${fraction}`,
    exponent && `E${exponent.replace('+', '')}`,
  ].join('');
}

/** Returns each distinct meaning of `text`: none if it is invalid, two if it is ambiguous. */
export function listInterpretations<Value>(text: string, parseText: TextParser<Value>): Value[] {
  const [withDot, withComma] = DECIMAL_MARKS.map(mark => parseText(text, mark));
  const isSame = JSON.stringify(withDot) === JSON.stringify(withComma);
  return (isSame ? [withDot] : [withDot, withComma]).filter(value => value !== null);
}

/**
 * Like `listInterpretations`, but text whose only mark is the region's `decimalSeparator` is not
 * ambiguous: that is how the user writes fractions, and how results are copied.
 */
export function listRegionInterpretations<Value>(
  text: string,
  parseText: TextParser<Value>,
  decimalSeparator: string,
): Value[] {
  const regionMark = decimalSeparator === ',' ? ',' : '.';
  const hasOtherMark = normalizeNumerals(text).includes(regionMark === ',' ? '.' : ',');
  const regionValue = hasOtherMark ? null : parseText(text, regionMark);
  return regionValue === null ? listInterpretations(text, parseText) : [regionValue];
}
