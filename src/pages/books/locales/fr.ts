import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Livres',
  empty: 'Ajoutez des livres EPUB ou PDF et lisez-les partout.',
  search: 'Titre ou auteur',
  import: 'Importer des livres',
  bookCount_one: '{{count}} livre',
  bookCount_other: '{{count}} livres',
  'failure.unsupported': 'Ce n’est ni un EPUB ni un PDF.',
  'failure.damaged': 'Il est endommagé. Téléchargez-le à nouveau.',
  'failure.drm':
    'Il est protégé (DRM) et ne s’ouvre que dans l’app de sa boutique ou de sa bibliothèque.',
  'failure.unpacksTooLarge':
    'Décompressé, il dépasse la limite de Holdall : {{bookSize}} par livre ou {{chapterSize}} par chapitre.',
  'failure.unsafePath': 'Il n’est pas sûr, car il renvoie à des fichiers hors du livre.',
  'failure.tooLarge': 'Il dépasse {{size}}.',
} satisfies Translation<typeof en>;
