import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Archivos',
  empty: 'Guarda aquí tus escaneos y documentos.',
  editPages: 'Editar páginas',
} satisfies Translation<typeof en>;
