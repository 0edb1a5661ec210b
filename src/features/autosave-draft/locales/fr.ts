import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  savesWhileTyping: 'Enregistrement auto',
  savedAt: 'Enregistré · {{time}}',
  notSaved: 'Non enregistré',
  saveFailed: 'Vos dernières modifications n’ont pas pu être enregistrées.',
  tooLong:
    'Trop long pour être enregistré. La limite est de {{limit}} caractères, mise en forme comprise.',
} satisfies Translation<typeof en>;
