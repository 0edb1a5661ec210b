import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Fichiers',
  empty: 'Gardez ici vos scans et vos documents.',
  editPages: 'Modifier les pages',
} satisfies Translation<typeof en>;
