import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Tresor',
  'tab.files': 'Dateien',
  'tab.images': 'Bilder',
  'empty.files':
    'Dateien im Tresor sind verschlüsselt. Füge welche hinzu oder verschiebe sie aus „Dateien“.',
  'empty.images':
    'Fotos im Tresor sind verschlüsselt. Füge welche hinzu oder verschiebe sie aus „Bilder“.',
  security: 'Sicherheit',
  summaryTitle: 'Entsperrt',
  summary: 'Tresor, Dateien und Bilder sperren sich nach einer Minute außerhalb von Holdall.',
  unlocking: 'Entsperren',
  changePin: 'PIN ändern',
  pinChanged: 'PIN geändert',
  lockNow: 'Jetzt sperren',
  recoveryWarning:
    'Eine vergessene PIN lässt sich nicht zurücksetzen. Für ein Backup gilt die PIN, mit der du es erstellt hast.',
} satisfies Translation<typeof en>;
