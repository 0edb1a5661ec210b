import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  play: 'Tocar',
  pause: 'Pausar',
  next: 'Próxima',
  openPlayer: 'Abrir o player: {{title}}',
  unknownArtist: 'Artista desconhecido',
  unplayable: 'A faixa “{{title}}” não pode ser tocada e foi pulada.',
} satisfies Translation<typeof en>;
