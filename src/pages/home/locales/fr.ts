import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  needsLifetime: 'Nécessite Lifetime',
} satisfies Translation<typeof en>;
