import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  play: 'Lire',
  pause: 'Pause',
  next: 'Suivant',
  openPlayer: 'Ouvrir le lecteur : {{title}}',
  unknownArtist: 'Artiste inconnu',
  unplayable: '« {{title}} » est illisible et a été ignoré.',
} satisfies Translation<typeof en>;
