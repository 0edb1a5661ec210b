import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Arquivos',
  empty: 'Guarde aqui suas digitalizações e documentos.',
  editPages: 'Editar páginas',
} satisfies Translation<typeof en>;
