import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  inMinutes: 'через {{minutes}} мин',
  inHours: 'через {{hours}} ч {{minutes}} мин',
  inDays: 'через {{days}} д {{hours}} ч',
  missedAlarm: 'Будильник пропущен из-за смены часового пояса',
} satisfies RussianTranslation<typeof en>;
