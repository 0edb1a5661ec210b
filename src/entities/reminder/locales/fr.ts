import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  inMinutes: 'dans {{minutes}} min',
  inHours: 'dans {{hours}} h {{minutes}} min',
  inDays: 'dans {{days}} j {{hours}} h',
  missedAlarm: 'Alarme manquée à cause d’un changement de fuseau horaire',
} satisfies Translation<typeof en>;
