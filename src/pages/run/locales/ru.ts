import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Бег',
} satisfies RussianTranslation<typeof en>;
