import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  keepReading: 'Weiterlesen',
  unread: 'neu',
  finished: 'gelesen',
  percent: '{{percent}}%',
  justAdded: 'Neu hinzugefügt',
  showAll: 'Alle zeigen',
  actionsFor: 'Aktionen für {{name}}',
  deleteTitle: '„{{name}}“ löschen?',
  deleteMessage:
    'Lesezeichen und Leseposition werden mitgelöscht. Deine Originaldatei bleibt erhalten.',
} satisfies Translation<typeof en>;
