import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Recherche',
  searchEverything: 'Chercher dans Holdall',
  hint: 'Trouvez un outil, une note, un contact, un fichier, un livre ou un morceau.',
  tools: 'Outils',
  showMore: 'Afficher plus',
  showMoreOf: 'Afficher plus dans {{tool}}',
} satisfies Translation<typeof en>;
