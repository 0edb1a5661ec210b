import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  inMinutes: 'in {{minutes}} min',
  inHours: 'in {{hours}} h {{minutes}} min',
  inDays: 'in {{days}} T. {{hours}} h',
  missedAlarm: 'Wecker verpasst, weil sich die Zeitzone geändert hat',
} satisfies Translation<typeof en>;
