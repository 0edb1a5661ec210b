import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Сейф',
  'tab.files': 'Файлы',
  'tab.images': 'Фото',
  'empty.files': 'Файлы в сейфе зашифрованы. Добавьте их или перенесите из раздела «Файлы».',
  'empty.images': 'Снимки в сейфе зашифрованы. Добавьте их или перенесите из раздела «Фото».',
  security: 'Защита',
  summaryTitle: 'Открыт',
  summary: '«Сейф», «Файлы» и «Фото» блокируются через минуту после выхода из Holdall.',
  unlocking: 'Разблокировка',
  changePin: 'Сменить PIN',
  pinChanged: 'PIN-код изменён',
  lockNow: 'Заблокировать',
  recoveryWarning:
    'Забытый PIN-код нельзя сбросить. Для восстановленной копии нужен PIN-код, который был при её создании.',
} satisfies RussianTranslation<typeof en>;
