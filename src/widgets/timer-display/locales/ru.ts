import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  start: 'Старт',
  pause: 'Пауза',
  resume: 'Продолжить',
  skip: 'Дальше',
  reset: 'Сброс',
  wasReset: 'Сброшено',
  paused: 'На паузе',
  pausedLabel: '{{label}} · пауза',
} satisfies RussianTranslation<typeof en>;
