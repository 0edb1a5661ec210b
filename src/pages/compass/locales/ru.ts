import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Компас',
  location: 'Место',
  setLocation: 'Указать место',
  magneticOnly: 'Показан магнитный север. Укажите место, чтобы видеть истинный север и киблу.',
  needsLocation: 'Телефон не даёт показаний компаса. Укажите место, чтобы узнать азимут киблы.',
  noSensor:
    'Телефон не даёт показаний компаса. Используйте этот азимут с картой или другим компасом.',
  waiting: 'Ищем север',
  'direction.n': 'Север',
  'direction.ne': 'Северо-восток',
  'direction.e': 'Восток',
  'direction.se': 'Юго-восток',
  'direction.s': 'Юг',
  'direction.sw': 'Юго-запад',
  'direction.w': 'Запад',
  'direction.nw': 'Северо-запад',
  'letter.n': 'С',
  'letter.e': 'В',
  'letter.s': 'Ю',
  'letter.w': 'З',
  qibla: 'Кибла',
  fromTrueNorth: 'по часовой стрелке от истинного севера',
  turnLeft: 'Левее на {{degrees}}°',
  turnRight: 'Правее на {{degrees}}°',
  aligned: 'Кибла перед вами',
  'distance.km': '{{distance}} км до Мекки',
  'distance.mi': '{{distance}} ми до Мекки',
  calibrationHint:
    'Держите телефон горизонтально, вдали от металла. Для калибровки опишите им восьмёрку.',
  needsCalibration: 'Низкая точность. Опишите телефоном восьмёрку.',
} satisfies RussianTranslation<typeof en>;
