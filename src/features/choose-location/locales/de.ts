import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  location: 'Standort',
  timeZone: 'Zeitzone',
  useGps: 'Meinen Standort nutzen',
  locating: 'Standort wird gesucht. Offline kann das eine Minute dauern.',
  enterCoordinates: 'Koordinaten eingeben',
  orByHand: 'Oder von Hand',
  latitude: 'Breitengrad',
  longitude: 'Längengrad',
  'invalid.latitude': 'Gib bis zu 90° ein, etwa 51,5 oder -33,9 für Süd',
  'invalid.longitude': 'Gib bis zu 180° ein, etwa 18,4 oder -0,12 für West',
  north: '{{degrees}} N',
  south: '{{degrees}} S',
  east: '{{degrees}} O',
  west: '{{degrees}} W',
  'failure.denied': 'Holdall darf deinen Standort nicht nutzen. Gib die Koordinaten von Hand ein.',
  'failure.unavailable':
    'Die Ortung ist aus oder nicht verfügbar. Schalte sie ein oder gib Koordinaten ein.',
  'failure.timeout': 'Kein Standort gefunden. Versuche es im Freien oder gib Koordinaten ein.',
} satisfies Translation<typeof en>;
