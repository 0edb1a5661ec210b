import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Artikel',
  empty: 'Speichere eine Seite im Browser und füge sie hier hinzu, um sie offline zu lesen.',
  search: 'Artikel suchen',
  import: 'Artikel importieren',
  articleCount_one: '{{count}} Artikel',
  articleCount_other: '{{count}} Artikel',
  readingTime: '{{minutes}} min',
  'failure.unsupported':
    'Sie ist keine gespeicherte Webseite (.html oder .mhtml). PDFs gehören in „Bücher“.',
  'failure.noText': 'Sie enthält keinen Text. Lass die Seite ganz laden und speichere sie erneut.',
  'failure.tooLarge': 'Sie ist zu groß oder zu komplex. Eine Seite darf bis zu {{size}} groß sein.',
} satisfies Translation<typeof en>;
