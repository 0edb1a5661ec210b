export interface RegionSettings {
  /** The user's preferred languages as ISO 639 codes, most preferred first. */
  languageCodes: string[];
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  /** ISO 4217. */
  currencyCode: string;
  /** IANA name. */
  timeZone: string;
  decimalSeparator: string;
  groupingSeparator: string;
  uses24HourClock: boolean;
  usesMetricSystem: boolean;
  temperatureUnit: 'celsius' | 'fahrenheit';
}

export interface Region {
  getSettings(): RegionSettings;
}
