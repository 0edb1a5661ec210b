import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Bússola',
  location: 'Localização',
  setLocation: 'Definir localização',
  magneticOnly:
    'Este é o norte magnético. Defina sua localização para ver o norte verdadeiro e a qibla.',
  needsLocation:
    'Este celular não fornece dados de bússola. Defina sua localização para ver o rumo da qibla.',
  noSensor:
    'Este celular não fornece dados de bússola. Use este rumo com um mapa ou outra bússola.',
  waiting: 'Buscando o norte',
  'direction.n': 'Norte',
  'direction.ne': 'Nordeste',
  'direction.e': 'Leste',
  'direction.se': 'Sudeste',
  'direction.s': 'Sul',
  'direction.sw': 'Sudoeste',
  'direction.w': 'Oeste',
  'direction.nw': 'Noroeste',
  'letter.n': 'N',
  'letter.e': 'L',
  'letter.s': 'S',
  'letter.w': 'O',
  qibla: 'Qibla',
  fromTrueNorth: 'em sentido horário desde o norte verdadeiro',
  turnLeft: '{{degrees}}° à esquerda',
  turnRight: '{{degrees}}° à direita',
  aligned: 'Qibla à frente',
  'distance.km': '{{distance}} km até Meca',
  'distance.mi': '{{distance}} mi até Meca',
  calibrationHint:
    'Segure o celular na horizontal, longe de metais. Mova-o em forma de 8 para calibrar.',
  needsCalibration: 'Baixa precisão. Mova o celular em forma de 8.',
} satisfies Translation<typeof en>;
