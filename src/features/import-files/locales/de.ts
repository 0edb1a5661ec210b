import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  importing: 'Import läuft',
  savedTo: 'In „{{destination}}“ gespeichert',
  failureTitle_one: '{{count}} Datei wurde nicht importiert',
  failureTitle_other: '{{count}} Dateien wurden nicht importiert',
  moreFailures: 'und {{count}} weitere',
  duplicate: 'Sie ist schon vorhanden.',
  tooLarge: 'Sie ist zu groß.',
  damagedImage: 'Sie ist beschädigt oder kein Bild.',
  unreadable: 'Sie konnte nicht gelesen werden.',
} satisfies Translation<typeof en>;
