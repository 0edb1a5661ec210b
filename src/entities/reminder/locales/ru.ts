import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  inMinutes: 'через {{minutes}} мин',
  inHours: 'через {{hours}} ч {{minutes}} мин',
  inWholeHours: 'через {{hours}} ч',
  inDays: 'через {{days}} д {{hours}} ч',
  inWholeDays: 'через {{days}} д',
  missedAlarm: 'Будильник пропущен из-за смены часового пояса',
} satisfies RussianTranslation<typeof en>;
