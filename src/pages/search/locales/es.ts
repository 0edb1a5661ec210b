import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Buscar',
  searchEverything: 'Buscar en Holdall',
  hint: 'Encuentra herramientas, notas, contactos, archivos, libros o canciones.',
  tools: 'Herramientas',
  showMore: 'Ver más',
  showMoreOf: 'Ver más de {{tool}}',
} satisfies Translation<typeof en>;
