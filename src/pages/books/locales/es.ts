import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Libros',
  empty: 'Añade libros EPUB o PDF y léelos donde quieras.',
  search: 'Buscar título o autor',
  import: 'Importar libros',
  bookCount_one: '{{count}} libro',
  bookCount_other: '{{count}} libros',
  'failure.unsupported': 'No es un EPUB ni un PDF.',
  'failure.damaged': 'Está dañado. Prueba a descargarlo de nuevo.',
  'failure.drm':
    'Tiene protección anticopia (DRM), así que solo se abre en la app de su tienda o biblioteca.',
  'failure.unpacksTooLarge':
    'Descomprimido supera el límite de Holdall: {{bookSize}} por libro o {{chapterSize}} por capítulo.',
  'failure.unsafePath': 'No es seguro abrirlo, porque apunta a archivos fuera del libro.',
  'failure.tooLarge': 'Ocupa más de {{size}}.',
} satisfies Translation<typeof en>;
