import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Ebenen',
  heading: 'Geschützte Ebenen',
  introduction:
    'Ein eigener Bereich für Notizen und Dateien, hinter einem Schlüssel, den nur du kennst.',
  key: 'Schlüssel',
  keyPlaceholder: 'Mindestens {{length}} Zeichen',
  keyTooShort: 'Verwende mindestens {{length}} Zeichen.',
  recoveryWarning:
    'Ein verlorener Schlüssel lässt sich nicht ersetzen. Großschreibung und Leerzeichen zählen.',
  'tab.notes': 'Notizen',
  'tab.files': 'Dateien',
  noFiles: 'Dateien hier öffnen sich nur mit deinem Schlüssel.',
  unsavedChanges: 'Noch nicht gespeichert. Schaffe Platz, bevor du Holdall beendest.',
  confirmTitle: 'Schlüssel wiederholen',
  confirmMessage: 'Gib ihn noch einmal ein, damit dich kein Tippfehler aussperrt.',
  keyMismatch:
    'Das ist nicht der Schlüssel, mit dem du die Ebene geöffnet hast. Falls der erste vertippt war, geh zurück und beginne von vorn.',
  continue: 'Weiter',
} satisfies Translation<typeof en>;
