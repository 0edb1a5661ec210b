import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  location: 'Position',
  timeZone: 'Fuseau horaire',
  useGps: 'Utiliser ma position',
  locating: 'Localisation en cours. Hors ligne, cela peut prendre une minute.',
  enterCoordinates: 'Saisir des coordonnées',
  orByHand: 'Ou à la main',
  latitude: 'Latitude',
  longitude: 'Longitude',
  'invalid.latitude': 'Saisissez 90° au plus, comme 51,5 N ou -33,9',
  'invalid.longitude': 'Saisissez 180° au plus, comme 18,4 ou -0,12 pour l’ouest',
  north: '{{degrees}} N',
  south: '{{degrees}} S',
  east: '{{degrees}} E',
  west: '{{degrees}} O',
  'failure.denied': 'Holdall n’a pas accès à votre position. Saisissez vos coordonnées.',
  'failure.unavailable':
    'La localisation est désactivée ou indisponible. Activez-la ou saisissez des coordonnées.',
  'failure.timeout': 'Position introuvable. Réessayez dehors ou saisissez des coordonnées.',
} satisfies Translation<typeof en>;
