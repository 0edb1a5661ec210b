import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  play: 'Reproducir',
  pause: 'Pausar',
  next: 'Siguiente',
  openPlayer: 'Abrir el reproductor: {{title}}',
  unknownArtist: 'Artista desconocido',
  unplayable: '«{{title}}» no se puede reproducir y se omitió.',
} satisfies Translation<typeof en>;
