import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  backupTitle: 'Backup',
  introTitle: 'Versiegelte Datei',
  intro: 'Alles aus Holdall, geschützt mit einem Schlüssel deiner Wahl.',
  key: 'Backup-Schlüssel',
  keyHint: 'Mindestens {{minLength}} Zeichen',
  repeatKey: 'Schlüssel wiederholen',
  keyTooShort: 'Verwende mindestens {{minLength}} Zeichen',
  keysDiffer: 'Die Schlüssel stimmen nicht überein',
  keyWarning: 'Notiere den Schlüssel. Ohne ihn öffnet niemand das Backup, auch wir nicht.',
  createBackup: 'Backup erstellen',
  sealing: 'Backup wird versiegelt',
  checking: 'Backup wird geprüft',
  skipPin: 'Ohne PIN sichern',
  skipPinTitle: 'Tresor, Dateien und Bilder weglassen?',
  skipPinMessage: 'Dafür ist deine PIN nötig. Alles andere kommt ins Backup.',
  skipCardTitle: 'Deine Karte für Briefe weglassen?',
  skipCardMessage:
    'Das Handy kann den geheimen Schlüssel der Karte nicht lesen. Ein Neustart kann helfen. Deine Briefe und alles andere lassen sich trotzdem sichern.',
  leaveOut: 'Weglassen',
  partialBackup: 'Dieses Backup wurde ohne PIN erstellt, daher fehlen Tresor, Dateien und Bilder.',
  readyTitle: 'Dein Backup ist bereit',
  readyMessage: 'Bewahre es jetzt außerhalb dieses Handys auf.',
  deliveredTitle: 'Backup abgeschlossen',
  deliveredMessage: 'Prüfe, ob die Datei angekommen ist, und verwahre den Schlüssel sicher.',
  saveTo: 'Speichern…',
  leaveTitle: 'Backup verwerfen?',
  leaveMessage: 'Du hast es noch nicht gespeichert oder geteilt.',
  restoreTitle: 'Einspielen',
  chooseHint: 'Wähle deine Backup-Datei. Ihr Name endet auf .holdall.',
  chooseFile: 'Datei wählen',
  chooseAnotherFile: 'Andere Datei wählen',
  opening: 'Die Datei wird geöffnet. Bei einem großen Backup kann das einige Minuten dauern.',
  restore: 'Einspielen',
  replaceTitle: 'Alles ersetzen?',
  replaceMessage: 'Alles in Holdall auf diesem Handy wird durch das Backup vom {{date}} ersetzt.',
  replacePartialMessage:
    'Alles in Holdall auf diesem Handy wird durch das Backup vom {{date}} ersetzt. Es wurde ohne PIN erstellt, daher sind Tresor, Dateien und Bilder danach leer.',
  replace: 'Ersetzen',
  partialTitle: 'Dieses Backup einspielen?',
  restoring: 'Backup wird eingespielt',
  restored: 'Backup eingespielt',
  keyIncorrect: 'Schlüssel falsch',
  notBackup: 'Das ist kein Holdall-Backup. Suche eine Datei, deren Name auf .holdall endet.',
  damagedBackup:
    'Das Backup ist beschädigt oder unvollständig. Nichts wurde geändert. Versuche eine andere Kopie.',
  newerBackup:
    'Das Backup stammt aus einer neueren Holdall-Version. Aktualisiere die App und versuche es erneut.',
  'notEnoughSpace.backup':
    'Zu wenig Speicherplatz für das Backup. Schaffe Platz und versuche es erneut.',
  'notEnoughSpace.restore':
    'Zu wenig Speicherplatz. Nötig ist die doppelte Größe der Datei. Schaffe Platz und versuche es erneut.',
  backupFailed: 'Das Backup konnte nicht erstellt werden. Versuche es erneut.',
  restoreFailed: 'Die Datei konnte nicht gelesen werden. Nichts wurde geändert. Wähle sie erneut.',
} satisfies Translation<typeof en>;
