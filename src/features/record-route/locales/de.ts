import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  channelName: 'Läufe und Fahrten',
  'recording.run': 'Lauf wird aufgezeichnet',
  'recording.cycling': 'Fahrt wird aufgezeichnet',
  recordingHint: 'Tippe, um Zeit und Strecke zu sehen.',
} satisfies Translation<typeof en>;
