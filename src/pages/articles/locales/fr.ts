import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Articles',
  empty: 'Enregistrez une page dans votre navigateur, puis ajoutez-la ici pour la lire hors ligne.',
  search: 'Chercher un article',
  import: 'Importer des articles',
  articleCount_one: '{{count}} article',
  articleCount_other: '{{count}} articles',
  readingTime: '{{minutes}} min',
  'failure.unsupported':
    'Ce n’est pas une page web enregistrée (.html ou .mhtml). Les PDF vont dans Livres.',
  'failure.noText':
    'Il ne contient pas de texte. Laissez la page se charger, puis enregistrez-la à nouveau.',
  'failure.tooLarge':
    'Il est trop volumineux ou trop complexe. Une page peut faire jusqu’à {{size}}.',
} satisfies Translation<typeof en>;
