import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Bici',
} satisfies Translation<typeof en>;
