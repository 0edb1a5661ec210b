import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  channelName: 'Пробежки и заезды',
  'recording.run': 'Идёт запись пробежки',
  'recording.cycling': 'Идёт запись заезда',
  recordingHint: 'Нажмите, чтобы увидеть время и дистанцию.',
} satisfies RussianTranslation<typeof en>;
