import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Correr',
} satisfies Translation<typeof en>;
