import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Imágenes',
  empty: 'Guarda aquí tus fotos, fuera de la galería.',
} satisfies Translation<typeof en>;
