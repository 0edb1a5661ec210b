import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  channelName: 'Corridas e pedaladas',
  'recording.run': 'Gravando sua corrida',
  'recording.cycling': 'Gravando sua pedalada',
  recordingHint: 'Toque para ver o tempo e a distância.',
} satisfies Translation<typeof en>;
