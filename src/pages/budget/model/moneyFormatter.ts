import memoize from 'lodash-es/memoize';
import { formatDecimalText, localizeSeparators, type Separators } from '../../../shared/numbers';
import { convertToDecimalText } from './amounts';

/** Each function takes minor units. */
export interface MoneyFormatter {
  currencyCode: string;
  /** "1,242.10". */
  formatAmount: (amount: number) => string;
  /** "1242.10", which `parseAmount` still accepts after any digit is deleted. */
  formatEditableAmount: (amount: number) => string;
  /** "£1,242.10". */
  formatMoney: (amount: number) => string;
}

/** Returns one unit of `currency`, such as "£1.00". Hermes on iOS has no `formatToParts`. */
const getCurrencyPattern = memoize(
  (currency: string, locale: string): string =>
    new Intl.NumberFormat(locale, { style: 'currency', currency }).format(1),
  (currency, locale) => `${currency} ${locale}`,
);

export function createMoneyFormatter(
  currencyCode: string,
  locale: string,
  separators: Separators,
): MoneyFormatter {
  const pattern = getCurrencyPattern(currencyCode, locale);
  const hasSubunit = pattern.includes('0');

  function getDecimalText(amount: number): string {
    const decimalText = convertToDecimalText(amount);
    return hasSubunit ? decimalText : decimalText.replace('.00', '');
  }

  const formatAmount = (amount: number): string =>
    formatDecimalText(getDecimalText(amount), separators);

  return {
    currencyCode,
    formatAmount,
    formatEditableAmount: amount => localizeSeparators(getDecimalText(amount), separators),
    formatMoney(amount) {
      const sign = amount < 0 ? '-' : '';
      return sign + pattern.replace(/1(\D0+)?/, formatAmount(Math.abs(amount)));
    },
  };
}
