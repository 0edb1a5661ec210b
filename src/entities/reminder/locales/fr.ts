import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  inMinutes: 'dans {{minutes}} min',
  inHours: 'dans {{hours}} h {{minutes}} min',
  inWholeHours: 'dans {{hours}} h',
  inDays: 'dans {{days}} j {{hours}} h',
  inWholeDays: 'dans {{days}} j',
  missedAlarm: 'Alarme manquée à cause d’un changement de fuseau horaire',
} satisfies Translation<typeof en>;
