import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  decimalPoint: 'Запятая',
  clear: 'Очистить',
  backspace: 'Стереть',
  copied: 'Скопировано: {{number}}',
  clipboardEmpty: 'Вставлять нечего.',
  clipboardTooLong: 'Скопированный текст слишком длинный.',
  ambiguousTitle: 'Какое это число?',
  ambiguousMessage: '«{{text}}» в разных странах означает разные числа.',
} satisfies RussianTranslation<typeof en>;
