import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  importing: 'Importation',
  savedTo: 'Enregistré dans {{destination}}',
  failureTitle_one: '{{count}} fichier n’a pas été importé',
  failureTitle_other: '{{count}} fichiers n’ont pas été importés',
  moreFailures: 'et {{count}} de plus',
  duplicate: 'Il est déjà là.',
  tooLarge: 'Il est trop volumineux.',
  damagedImage: 'Il est endommagé ou n’est pas une image.',
  unreadable: 'Il n’a pas pu être lu.',
} satisfies Translation<typeof en>;
