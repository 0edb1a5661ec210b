import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  keepReading: 'Читать дальше',
  unread: 'новое',
  finished: 'прочитано',
  percent: '{{percent}}%',
  justAdded: 'Только что добавлено',
  showAll: 'Показать все',
  actionsFor: 'Действия: {{name}}',
  deleteTitle: 'Удалить «{{name}}»?',
  deleteMessage: 'Закладки и место чтения тоже удалятся. Исходный файл не изменится.',
} satisfies RussianTranslation<typeof en>;
