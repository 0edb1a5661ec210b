import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  location: 'Место',
  timeZone: 'Часовой пояс',
  useGps: 'Определить, где я',
  locating: 'Определяем место. Без сети это может занять минуту.',
  enterCoordinates: 'Ввести координаты',
  orByHand: 'Или вручную',
  latitude: 'Широта',
  longitude: 'Долгота',
  'invalid.latitude': 'Введите до 90°: 51,5 или -33,9 для южной широты',
  'invalid.longitude': 'Введите до 180°: 18,4 или -0,12 для западной долготы',
  north: '{{degrees}} с. ш.',
  south: '{{degrees}} ю. ш.',
  east: '{{degrees}} в. д.',
  west: '{{degrees}} з. д.',
  'failure.denied': 'У Holdall нет доступа к геолокации. Введите координаты вручную.',
  'failure.unavailable': 'Геолокация выключена или недоступна. Включите её или введите координаты.',
  'failure.timeout': 'Не удалось определить место. Попробуйте на улице или введите координаты.',
} satisfies RussianTranslation<typeof en>;
