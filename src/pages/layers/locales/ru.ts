import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Слои',
  heading: 'Защищённые слои',
  introduction: 'Отдельное место для заметок и файлов под ключом, который знаете только вы.',
  key: 'Ключ',
  keyPlaceholder: 'Минимум символов: {{length}}',
  keyTooShort: 'Ключ слишком короткий. Минимум символов: {{length}}.',
  recoveryWarning: 'Утерянный ключ не восстановить. Регистр и пробелы важны.',
  'tab.notes': 'Заметки',
  'tab.files': 'Файлы',
  noFiles: 'Эти файлы открываются только вашим ключом.',
  unsavedChanges: 'Ещё не сохранено. Освободите место, не закрывая Holdall.',
  confirmTitle: 'Повторите ключ',
  confirmMessage: 'Введите его ещё раз, чтобы не потерять доступ из-за опечатки.',
  keyMismatch:
    'Слой открыт другим ключом. Если в первом была опечатка, вернитесь и начните заново.',
  continue: 'Продолжить',
} satisfies RussianTranslation<typeof en>;
