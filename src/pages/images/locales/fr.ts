import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Images',
  empty: 'Gardez des photos ici, hors de votre galerie.',
} satisfies Translation<typeof en>;
