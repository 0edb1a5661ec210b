import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  location: 'Localização',
  timeZone: 'Fuso horário',
  useGps: 'Usar minha localização',
  locating: 'Buscando sua localização. Sem internet, pode levar um minuto.',
  enterCoordinates: 'Digitar coordenadas',
  orByHand: 'Ou manualmente',
  latitude: 'Latitude',
  longitude: 'Longitude',
  'invalid.latitude': 'Digite até 90°, como 51,5 ou -33,9 para sul',
  'invalid.longitude': 'Digite até 180°, como 18,4 ou -0,12 para oeste',
  north: '{{degrees}} N',
  south: '{{degrees}} S',
  east: '{{degrees}} L',
  west: '{{degrees}} O',
  'failure.denied': 'O Holdall não tem acesso à sua localização. Digite suas coordenadas.',
  'failure.unavailable':
    'A localização está desativada ou indisponível. Ative-a ou digite as coordenadas.',
  'failure.timeout': 'Localização não encontrada. Tente ao ar livre ou digite as coordenadas.',
} satisfies Translation<typeof en>;
