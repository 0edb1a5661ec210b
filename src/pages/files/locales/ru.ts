import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Файлы',
  empty: 'Храните здесь сканы и документы.',
  editPages: 'Изменить страницы',
} satisfies RussianTranslation<typeof en>;
