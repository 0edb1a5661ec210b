import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  channelName: 'Carreras y salidas en bici',
  'recording.run': 'Grabando tu carrera',
  'recording.cycling': 'Grabando tu salida',
  recordingHint: 'Toca para ver tu tiempo y distancia.',
} satisfies Translation<typeof en>;
