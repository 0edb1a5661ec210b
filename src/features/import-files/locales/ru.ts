import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  importing: 'Импорт',
  savedTo: 'Сохранено в разделе «{{destination}}»',
  failureTitle_one: '{{count}} файл не импортирован',
  failureTitle_few: '{{count}} файла не импортированы',
  failureTitle_many: '{{count}} файлов не импортировано',
  failureTitle_other: '{{count}} файла не импортированы',
  moreFailures: 'и ещё {{count}}',
  duplicate: 'Он уже добавлен.',
  tooLarge: 'Он слишком большой.',
  damagedImage: 'Он повреждён, или это не изображение.',
  unreadable: 'Его не удалось прочитать.',
} satisfies RussianTranslation<typeof en>;
