import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  start: 'Démarrer',
  pause: 'Pause',
  resume: 'Reprendre',
  skip: 'Passer',
  reset: 'Effacer',
  wasReset: 'Remis à zéro',
  paused: 'En pause',
  pausedLabel: '{{label}} · en pause',
} satisfies Translation<typeof en>;
