import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  savesWhileTyping: 'Speichert beim Tippen',
  savedAt: 'Gespeichert · {{time}}',
  notSaved: 'Nicht gespeichert',
  saveFailed: 'Deine letzten Änderungen konnten nicht gespeichert werden.',
  tooLong: 'Zu lang zum Speichern. Möglich sind {{limit}} Zeichen, Formatierung eingerechnet.',
} satisfies Translation<typeof en>;
