import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  channelName: 'Courses et sorties à vélo',
  'recording.run': 'Enregistrement de votre course',
  'recording.cycling': 'Enregistrement de votre sortie',
  recordingHint: 'Touchez pour voir la durée et la distance.',
} satisfies Translation<typeof en>;
