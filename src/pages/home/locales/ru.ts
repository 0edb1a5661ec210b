import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  needsLifetime: 'Нужен Lifetime',
} satisfies RussianTranslation<typeof en>;
