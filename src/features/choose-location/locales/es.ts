import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  location: 'Ubicación',
  timeZone: 'Zona horaria',
  useGps: 'Usar mi ubicación',
  locating: 'Buscando tu ubicación. Sin conexión, puede tardar un minuto.',
  enterCoordinates: 'Escribir coordenadas',
  orByHand: 'O a mano',
  latitude: 'Latitud',
  longitude: 'Longitud',
  'invalid.latitude': 'Escribe hasta 90°, como 51.5 N o -33.9',
  'invalid.longitude': 'Escribe hasta 180°, como 18.4 o -0.12 para el oeste',
  north: '{{degrees}} N',
  south: '{{degrees}} S',
  east: '{{degrees}} E',
  west: '{{degrees}} O',
  'failure.denied': 'Holdall no tiene acceso a tu ubicación. Escribe tus coordenadas.',
  'failure.unavailable':
    'La ubicación está desactivada o no disponible. Actívala o escribe las coordenadas.',
  'failure.timeout': 'No se encontró tu ubicación. Prueba al aire libre o escribe las coordenadas.',
} satisfies Translation<typeof en>;
