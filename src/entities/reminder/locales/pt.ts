import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  inMinutes: 'em {{minutes}} min',
  inHours: 'em {{hours}} h {{minutes}} min',
  inWholeHours: 'em {{hours}} h',
  inDays: 'em {{days}} d {{hours}} h',
  inWholeDays: 'em {{days}} d',
  missedAlarm: 'Alarme perdido porque o fuso horário mudou',
} satisfies Translation<typeof en>;
