import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  tagline: 'Ferramentas do dia a dia.\nSó neste celular.',
  promises: 'sem conta · sem nuvem · sem anúncios',
  startFresh: 'Começar do zero',
  restoreBackup: 'Restaurar backup',
} satisfies Translation<typeof en>;
