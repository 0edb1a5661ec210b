import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Велосипед',
} satisfies RussianTranslation<typeof en>;
