import { savedLocationSetting } from '../../../src/entities/saved-location';
import { remindedPrayersSetting } from '../../../src/pages/sun/model/sunSettings';
import { writeSetting, type DataStore } from '../../../src/shared/storage';

/** Compass uses the same location. */
export default async function addSunSamples(
  _services: unknown,
  { database }: DataStore,
): Promise<void> {
  await writeSetting(database, savedLocationSetting, {
    latitude: 51.5,
    longitude: 0,
    timeZone: 'Europe/London',
    isManual: true,
  });
  await writeSetting(database, remindedPrayersSetting, ['dhuhr', 'maghrib']);
}
