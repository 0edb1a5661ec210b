import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Boussole',
  location: 'Position',
  setLocation: 'Définir la position',
  magneticOnly:
    'Ceci est le nord magnétique. Définissez votre position pour le nord géographique et la qibla.',
  needsLocation:
    'Ce téléphone ne fournit pas de cap. Définissez votre position pour voir l’angle de la qibla.',
  noSensor:
    'Ce téléphone ne fournit pas de cap. Utilisez cet angle avec une carte ou une autre boussole.',
  waiting: 'Recherche du nord',
  'direction.n': 'Nord',
  'direction.ne': 'Nord-est',
  'direction.e': 'Est',
  'direction.se': 'Sud-est',
  'direction.s': 'Sud',
  'direction.sw': 'Sud-ouest',
  'direction.w': 'Ouest',
  'direction.nw': 'Nord-ouest',
  'letter.n': 'N',
  'letter.e': 'E',
  'letter.s': 'S',
  'letter.w': 'O',
  qibla: 'Qibla',
  fromTrueNorth: 'sens horaire depuis le nord géographique',
  turnLeft: '{{degrees}}° à gauche',
  turnRight: '{{degrees}}° à droite',
  aligned: 'Face à la qibla',
  'distance.km': 'La Mecque à {{distance}} km',
  'distance.mi': 'La Mecque à {{distance}} mi',
  calibrationHint:
    'Tenez le téléphone à plat, loin du métal. Dessinez un 8 avec lui pour le calibrer.',
  needsCalibration: 'Précision faible. Dessinez un 8 avec le téléphone.',
} satisfies Translation<typeof en>;
