import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  inMinutes: 'en {{minutes}} min',
  inHours: 'en {{hours}} h {{minutes}} min',
  inWholeHours: 'en {{hours}} h',
  inDays: 'en {{days}} d {{hours}} h',
  inWholeDays: 'en {{days}} d',
  missedAlarm: 'La alarma no sonó por un cambio de zona horaria',
} satisfies Translation<typeof en>;
