import { isSameDay } from 'date-fns/isSameDay';
import range from 'lodash-es/range';
import { getZonedDate, savedLocationSetting } from '../../../entities/saved-location';
import { getTranslate } from '../../../shared/i18n';
import type { Reminder, ToolContext } from '../../../shared/navigation';
import { readSetting } from '../../../shared/storage';
import { sunLocales } from '../locales';
import { calculationSetting, remindedPrayersSetting } from './sunSettings';

const SCHEDULED_DAY_COUNT = 14;

export async function listPrayerReminders({ services, store }: ToolContext): Promise<Reminder[]> {
  const remindedPrayers = await readSetting(store.database, remindedPrayersSetting);
  if (remindedPrayers.length === 0) return [];
  const location = await readSetting(store.database, savedLocationSetting);
  if (location === null) return [];

  const { listPrayerTimes } = await import('./sunDay');
  const settings = await readSetting(store.database, calculationSetting);
  const t = getTranslate(sunLocales);
  const now = services.clock.getTime();
  const today = getZonedDate(now, location.timeZone);
  // Yesterday's Isha can still be ahead.
  return listPrayerTimes(location, settings, today, range(-1, SCHEDULED_DAY_COUNT))
    .filter(({ prayer, time }) => time > now && remindedPrayers.includes(prayer))
    .map(({ prayer, date, time }) => ({
      id: `${date}.${prayer}`,
      time,
      kind: 'reminder',
      title: t(`prayer.${prayer}`),
      body: t('reminderBody', { prayer: t(`prayer.${prayer}`) }),
      detail: isSameDay(time, now) ? undefined : t('reminderDetail'),
      icon: 'weather-cloud-sun-fine',
      target: { name: 'Sun' },
    }));
}
