import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Фото',
  empty: 'Храните снимки здесь, отдельно от галереи.',
} satisfies RussianTranslation<typeof en>;
