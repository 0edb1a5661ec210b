import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  decimalPoint: 'Komma',
  clear: 'Alles löschen',
  backspace: 'Rücktaste',
  copied: '{{number}} kopiert',
  clipboardEmpty: 'Es gibt nichts einzufügen.',
  clipboardTooLong: 'Der kopierte Text ist zu lang zum Einfügen.',
  ambiguousTitle: 'Welche Zahl meinst du?',
  ambiguousMessage: '„{{text}}“ steht je nach Land für verschiedene Zahlen.',
} satisfies Translation<typeof en>;
