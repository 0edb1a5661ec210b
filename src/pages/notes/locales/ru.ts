import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Заметки',
} satisfies RussianTranslation<typeof en>;
