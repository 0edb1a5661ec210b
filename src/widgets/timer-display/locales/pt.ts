import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  start: 'Iniciar',
  pause: 'Pausar',
  resume: 'Retomar',
  skip: 'Pular',
  reset: 'Zerar',
  wasReset: 'De volta ao início',
  paused: 'Pausado',
  pausedLabel: '{{label}} · pausado',
} satisfies Translation<typeof en>;
