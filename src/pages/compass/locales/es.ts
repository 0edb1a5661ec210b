import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Brújula',
  location: 'Ubicación',
  setLocation: 'Indicar ubicación',
  magneticOnly:
    'Este es el norte magnético. Indica tu ubicación para ver el norte geográfico y la alquibla.',
  needsLocation:
    'Este teléfono no da datos de brújula. Indica tu ubicación para ver el rumbo de la alquibla.',
  noSensor: 'Este teléfono no da datos de brújula. Usa este rumbo con un mapa u otra brújula.',
  waiting: 'Buscando el norte',
  'direction.n': 'Norte',
  'direction.ne': 'Noreste',
  'direction.e': 'Este',
  'direction.se': 'Sureste',
  'direction.s': 'Sur',
  'direction.sw': 'Suroeste',
  'direction.w': 'Oeste',
  'direction.nw': 'Noroeste',
  'letter.n': 'N',
  'letter.e': 'E',
  'letter.s': 'S',
  'letter.w': 'O',
  qibla: 'Alquibla',
  fromTrueNorth: 'en sentido horario desde el norte geográfico',
  turnLeft: '{{degrees}}° a la izquierda',
  turnRight: '{{degrees}}° a la derecha',
  aligned: 'Alquibla delante',
  'distance.km': 'A {{distance}} km de La Meca',
  'distance.mi': 'A {{distance}} mi de La Meca',
  calibrationHint:
    'Mantén el teléfono horizontal y lejos de metales. Muévelo en forma de 8 para calibrarlo.',
  needsCalibration: 'Poca precisión. Mueve el teléfono en forma de 8.',
} satisfies Translation<typeof en>;
