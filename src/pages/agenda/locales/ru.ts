import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Планы',
  tomorrow: 'Завтра',
  empty: 'Здесь появятся запущенные таймеры, будильники и напоминания.',
  addAlarm: 'Добавить будильник',
  nothingUpcoming: 'В ближайшие 7 дней больше ничего нет.',
  incomplete: 'Не удалось загрузить часть напоминаний.',
} satisfies RussianTranslation<typeof en>;
