import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  savesWhileTyping: 'Сохраняется при вводе',
  savedAt: 'Сохранено · {{time}}',
  notSaved: 'Не сохранено',
  saveFailed: 'Не удалось сохранить последние изменения.',
  tooLong: 'Текст слишком длинный. Максимум символов с учётом форматирования: {{limit}}.',
} satisfies RussianTranslation<typeof en>;
