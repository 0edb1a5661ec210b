import once from 'lodash-es/once';
import type { Region } from '../../../src/shared/services';

const CURRENCY_BY_COUNTRY: Record<string, string | undefined> = { GB: 'GBP', US: 'USD' };

export const region: Region = {
  getSettings: once(() => {
    const countryCode = new Intl.Locale(navigator.language).maximize().region ?? 'US';
    const numberParts = new Intl.NumberFormat(navigator.language).formatToParts(12345.6);
    const timeFormat = new Intl.DateTimeFormat(navigator.language, { hour: 'numeric' });
    return {
      languageCodes: navigator.languages.map(tag => new Intl.Locale(tag).language),
      countryCode,
      currencyCode: CURRENCY_BY_COUNTRY[countryCode] ?? 'EUR',
      timeZone: timeFormat.resolvedOptions().timeZone,
      decimalSeparator: numberParts.find(part => part.type === 'decimal')?.value ?? '.',
      groupingSeparator: numberParts.find(part => part.type === 'group')?.value ?? ',',
      uses24HourClock: !timeFormat.resolvedOptions().hour12,
      usesMetricSystem: countryCode !== 'US',
      temperatureUnit: countryCode === 'US' ? 'fahrenheit' : 'celsius',
    };
  }),
};
