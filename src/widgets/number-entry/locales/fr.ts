import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  decimalPoint: 'Virgule',
  clear: 'Tout effacer',
  backspace: 'Retour arrière',
  copied: '{{number}} copié',
  clipboardEmpty: 'Il n’y a rien à coller.',
  clipboardTooLong: 'Le texte copié est trop long.',
  ambiguousTitle: 'Quel nombre ?',
  ambiguousMessage: '« {{text}} » désigne des nombres différents selon les pays.',
} satisfies Translation<typeof en>;
