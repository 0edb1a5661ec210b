import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  inMinutes: 'in {{minutes}} min',
  inHours: 'in {{hours}} h {{minutes}} min',
  inWholeHours: 'in {{hours}} h',
  inDays: 'in {{days}} T. {{hours}} h',
  inWholeDays: 'in {{days}} T.',
  missedAlarm: 'Wecker verpasst, weil sich die Zeitzone geändert hat',
} satisfies Translation<typeof en>;
