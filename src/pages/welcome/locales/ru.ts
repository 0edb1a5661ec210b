import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  tagline: 'Инструменты на каждый день.\nТолько на этом телефоне.',
  promises: 'без аккаунта, облака и рекламы',
  startFresh: 'Начать с нуля',
  restoreBackup: 'Восстановить из копии',
} satisfies RussianTranslation<typeof en>;
