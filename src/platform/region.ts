import * as Localize from 'react-native-localize';
import type { Region } from '../shared/services';

export const region: Region = {
  getSettings: () => ({
    ...Localize.getNumberFormatSettings(),
    languageCodes: Localize.getLocales().map(locale => locale.languageCode),
    countryCode: Localize.getCountry(),
    // Never empty: both native modules fall back to USD.
    currencyCode: Localize.getCurrencies()[0],
    timeZone: Localize.getTimeZone(),
    uses24HourClock: Localize.uses24HourClock(),
    usesMetricSystem: Localize.usesMetricSystem(),
    temperatureUnit: Localize.getTemperatureUnit(),
  }),
};
