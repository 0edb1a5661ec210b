import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Ciclismo',
} satisfies Translation<typeof en>;
