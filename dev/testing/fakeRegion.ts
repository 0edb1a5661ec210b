import type { Region, RegionSettings } from '../../src/shared/services';

export class FakeRegion implements Region {
  readonly settings: RegionSettings = {
    languageCodes: ['en'],
    countryCode: 'GB',
    currencyCode: 'GBP',
    timeZone: 'Europe/London',
    decimalSeparator: '.',
    groupingSeparator: ',',
    uses24HourClock: true,
    usesMetricSystem: true,
    temperatureUnit: 'celsius',
  };

  getSettings(): RegionSettings {
    return this.settings;
  }
}
