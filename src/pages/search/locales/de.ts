import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Suche',
  searchEverything: 'In Holdall suchen',
  hint: 'Finde Tools, Notizen, Kontakte, Dateien, Bücher und Musik.',
  tools: 'Tools',
  showMore: 'Mehr zeigen',
  showMoreOf: 'Mehr aus „{{tool}}“ zeigen',
} satisfies Translation<typeof en>;
