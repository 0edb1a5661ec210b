import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  play: 'Воспроизвести',
  pause: 'Пауза',
  next: 'Следующий трек',
  openPlayer: 'Открыть плеер: {{title}}',
  unknownArtist: 'Неизвестный исполнитель',
  unplayable: 'Трек «{{title}}» не воспроизводится и был пропущен.',
} satisfies RussianTranslation<typeof en>;
