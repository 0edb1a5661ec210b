import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Artículos',
  empty: 'Guarda una página en tu navegador y añádela aquí para leerla sin conexión.',
  search: 'Buscar artículos',
  import: 'Importar artículos',
  articleCount_one: '{{count}} artículo',
  articleCount_other: '{{count}} artículos',
  readingTime: '{{minutes}} min',
  'failure.unsupported': 'No es una página web guardada (.html o .mhtml). Los PDF van en Libros.',
  'failure.noText': 'No tiene texto. Deja que la página cargue del todo y guárdala de nuevo.',
  'failure.tooLarge': 'Es demasiado grande o complejo. Una página puede ocupar hasta {{size}}.',
} satisfies Translation<typeof en>;
