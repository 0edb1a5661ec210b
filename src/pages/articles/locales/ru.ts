import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Статьи',
  empty: 'Сохраните страницу в браузере и добавьте её сюда, чтобы читать без сети.',
  search: 'Поиск статей',
  import: 'Импорт статей',
  articleCount_one: '{{count}} статья',
  articleCount_few: '{{count}} статьи',
  articleCount_many: '{{count}} статей',
  articleCount_other: '{{count}} статьи',
  readingTime: '{{minutes}} мин',
  'failure.unsupported':
    'Это не сохранённая веб-страница (.html или .mhtml). PDF добавляйте в «Книги».',
  'failure.noText': 'В нём нет текста. Дождитесь загрузки страницы и сохраните её снова.',
  'failure.tooLarge': 'Он слишком большой или сложный. Предел для страницы — {{size}}.',
} satisfies RussianTranslation<typeof en>;
