import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Kompass',
  location: 'Standort',
  setLocation: 'Standort festlegen',
  magneticOnly:
    'Das ist magnetisch Nord. Lege deinen Standort fest, um geografisch Nord und die Qibla zu sehen.',
  needsLocation:
    'Dieses Handy liefert keine Kompassdaten. Lege deinen Standort fest, um die Qibla-Richtung zu sehen.',
  noSensor:
    'Dieses Handy liefert keine Kompassdaten. Nutze den Winkel mit einer Karte oder einem anderen Kompass.',
  waiting: 'Suche Norden',
  'direction.n': 'Nord',
  'direction.ne': 'Nordost',
  'direction.e': 'Ost',
  'direction.se': 'Südost',
  'direction.s': 'Süd',
  'direction.sw': 'Südwest',
  'direction.w': 'West',
  'direction.nw': 'Nordwest',
  'letter.n': 'N',
  'letter.e': 'O',
  'letter.s': 'S',
  'letter.w': 'W',
  qibla: 'Qibla',
  fromTrueNorth: 'im Uhrzeigersinn ab geografisch Nord',
  turnLeft: '{{degrees}}° nach links',
  turnRight: '{{degrees}}° nach rechts',
  aligned: 'Qibla voraus',
  'distance.km': '{{distance}} km bis Mekka',
  'distance.mi': '{{distance}} mi bis Mekka',
  calibrationHint:
    'Halte das Handy flach und fern von Metall. Bewege es zum Kalibrieren in einer Acht.',
  needsCalibration: 'Ungenau. Bewege das Handy in einer Acht.',
} satisfies Translation<typeof en>;
