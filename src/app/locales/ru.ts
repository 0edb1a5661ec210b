import type { RussianTranslation } from '../../shared/i18n';
import type en from './en';

export default {
  home: 'Главная',
  agenda: 'Планы',
  settings: 'Настройки',
  errorTitle: 'Ошибка',
  crashMessage: 'На этом экране что-то пошло не так. Всё, что вы сохранили, на месте.',
  storageMessage:
    'Holdall не смог открыть ваши данные и не стал их менять. Перезагрузите телефон и повторите попытку. Не переустанавливайте приложение: это их сотрёт.',
  newerDataMessage:
    'Данные сохранены более новой версией Holdall. Обновите приложение, чтобы открыть их.',
} satisfies RussianTranslation<typeof en>;
