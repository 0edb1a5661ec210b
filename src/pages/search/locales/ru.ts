import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Поиск',
  searchEverything: 'Поиск в Holdall',
  hint: 'Найдите инструмент, заметку, контакт, файл, книгу или трек.',
  tools: 'Инструменты',
  showMore: 'Показать ещё',
  showMoreOf: 'Ещё из раздела «{{tool}}»',
} satisfies RussianTranslation<typeof en>;
