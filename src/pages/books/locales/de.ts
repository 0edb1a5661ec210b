import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Bücher',
  empty: 'Füge Bücher als EPUB oder PDF hinzu und lies sie überall.',
  search: 'Titel oder Autor suchen',
  import: 'Bücher importieren',
  bookCount_one: '{{count}} Buch',
  bookCount_other: '{{count}} Bücher',
  'failure.unsupported': 'Sie ist weder EPUB noch PDF.',
  'failure.damaged': 'Sie ist beschädigt. Lade sie erneut herunter.',
  'failure.drm':
    'Sie ist kopiergeschützt (DRM) und öffnet sich nur in der App des jeweiligen Shops oder der Bibliothek.',
  'failure.unpacksTooLarge':
    'Entpackt ist sie zu groß für Holdall: Möglich sind {{bookSize}} pro Buch und {{chapterSize}} pro Kapitel.',
  'failure.unsafePath': 'Sie ist nicht sicher, weil sie auf Dateien außerhalb des Buchs verweist.',
  'failure.tooLarge': 'Sie ist größer als {{size}}.',
} satisfies Translation<typeof en>;
