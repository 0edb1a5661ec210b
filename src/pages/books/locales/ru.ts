import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Книги',
  empty: 'Добавьте книги в EPUB или PDF и читайте где угодно.',
  search: 'Название или автор',
  import: 'Импорт книг',
  bookCount_one: '{{count}} книга',
  bookCount_few: '{{count}} книги',
  bookCount_many: '{{count}} книг',
  bookCount_other: '{{count}} книги',
  'failure.unsupported': 'Это не EPUB и не PDF.',
  'failure.damaged': 'Он повреждён. Попробуйте скачать его заново.',
  'failure.drm':
    'Он защищён от копирования (DRM) и откроется только в приложении своего магазина или библиотеки.',
  'failure.unpacksTooLarge':
    'После распаковки он превышает предел Holdall: {{bookSize}} на книгу или {{chapterSize}} на главу.',
  'failure.unsafePath': 'Открывать его небезопасно: он ссылается на файлы вне книги.',
  'failure.tooLarge': 'Он больше {{size}}.',
} satisfies RussianTranslation<typeof en>;
