import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  start: 'Iniciar',
  pause: 'Pausar',
  resume: 'Reanudar',
  skip: 'Saltar',
  reset: 'Reiniciar',
  wasReset: 'De vuelta al inicio',
  paused: 'En pausa',
  pausedLabel: '{{label}} · en pausa',
} satisfies Translation<typeof en>;
