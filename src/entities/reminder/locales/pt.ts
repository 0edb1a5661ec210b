import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  inMinutes: 'em {{minutes}} min',
  inHours: 'em {{hours}} h {{minutes}} min',
  inDays: 'em {{days}} d {{hours}} h',
  missedAlarm: 'Alarme perdido porque o fuso horário mudou',
} satisfies Translation<typeof en>;
