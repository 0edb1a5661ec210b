import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  play: 'Abspielen',
  pause: 'Pause',
  next: 'Nächster Titel',
  openPlayer: 'Player öffnen: {{title}}',
  unknownArtist: 'Unbekannter Interpret',
  unplayable: '„{{title}}“ lässt sich nicht abspielen und wurde übersprungen.',
} satisfies Translation<typeof en>;
