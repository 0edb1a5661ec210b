import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  start: 'Start',
  pause: 'Pause',
  resume: 'Weiter',
  skip: 'Nächste',
  reset: 'Reset',
  wasReset: 'Zurückgesetzt',
  paused: 'Pausiert',
  pausedLabel: '{{label}} · pausiert',
} satisfies Translation<typeof en>;
