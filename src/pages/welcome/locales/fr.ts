import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  tagline: 'Vos outils du quotidien.\nTout reste sur ce téléphone.',
  promises: 'sans compte · sans cloud · sans pub',
  startFresh: 'Commencer',
  restoreBackup: 'Restaurer mes données',
} satisfies Translation<typeof en>;
