import memoize from 'lodash-es/memoize';
import { z } from 'zod';
import { normalizeSearchText, splitSearchTerms } from '../../../shared/lib';
import { defineSetting } from '../../../shared/storage';

/** ISO 4217. Hermes has no `Intl.supportedValuesOf`. */
const CURRENCY_CODES = `
  AED AFN ALL AMD AOA ARS AUD AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD
  CDF CHF CLP CNY COP CRC CUP CVE CZK DJF DKK DOP DZD EGP ERN ETB EUR FJD FKP GBP GEL GHS GIP GMD
  GNF GTQ GYD HKD HNL HTG HUF IDR ILS INR IQD IRR ISK JMD JOD JPY KES KGS KHR KMF KPW KRW KWD KYD
  KZT LAK LBP LKR LRD LSL LYD MAD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD NGN NIO
  NOK NPR NZD OMR PAB PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE
  SOS SRD SSP STN SYP SZL THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX USD UYU UZS VES VND VUV WST
  XAF XCD XCG XOF XPF YER ZAR ZMW ZWG`
  .trim()
  .split(/\s+/);

/** Null follows the region. */
export const currencySetting = defineSetting(
  'budget.currency',
  z
    .string()
    .regex(/^[A-Z]{3}$/)
    .nullable(),
  null,
);

/** Returns the name of one unit, which is the uninflected form. Hermes has no `Intl.DisplayNames`. */
export const getCurrencyName = memoize(
  (currency: string, locale: string): string =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      minimumFractionDigits: 0,
      maximumFractionDigits: 0,
    })
      .format(1)
      .replace('1', '')
      .trim(),
  (currency, locale) => `${currency} ${locale}`,
);

/** Returns the codes whose code or name matches `searchText`, with `leadingCodes` first. */
export function searchCurrencies(
  searchText: string,
  leadingCodes: string[],
  locale: string,
): string[] {
  const terms = splitSearchTerms(searchText);
  return [...new Set([...leadingCodes, ...CURRENCY_CODES])].filter(code =>
    terms.every(term =>
      normalizeSearchText(`${code} ${getCurrencyName(code, locale)}`).includes(term),
    ),
  );
}
