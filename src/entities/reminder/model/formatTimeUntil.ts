import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { getTranslate } from '../../../shared/i18n';
import { reminderLocales } from '../locales';

/** Returns "in 2 h 27 min". A started minute counts as a whole one. */
export function formatTimeUntil(time: number, now: number): string {
  const t = getTranslate(reminderLocales);
  const totalMinutes = Math.ceil((time - now) / millisecondsInMinute);
  const days = Math.floor(totalMinutes / minutesInDay);
  const hours = Math.floor((totalMinutes % minutesInDay) / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (days > 0) return t(hours > 0 ? 'inDays' : 'inWholeDays', { days, hours });
  if (hours > 0) return t(minutes > 0 ? 'inHours' : 'inWholeHours', { hours, minutes });
  return t('inMinutes', { minutes });
}
