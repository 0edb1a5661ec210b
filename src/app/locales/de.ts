import type { Translation } from '../../shared/i18n';
import type en from './en';

export default {
  home: 'Start',
  agenda: 'Agenda',
  settings: 'Einstellungen',
  errorTitle: 'Fehler',
  crashMessage: 'Hier ist etwas schiefgegangen. Alles, was du gespeichert hast, ist noch da.',
  storageMessage:
    'Holdall konnte deine Daten nicht öffnen und hat sie nicht verändert. Starte das Handy neu und versuche es noch einmal. Installiere die App nicht neu: Das würde sie löschen.',
  newerDataMessage:
    'Deine Daten stammen aus einer neueren Holdall-Version. Aktualisiere die App, um sie zu öffnen.',
} satisfies Translation<typeof en>;
