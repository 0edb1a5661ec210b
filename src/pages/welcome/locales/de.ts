import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  tagline: 'Deine Tools für den Alltag.\nNur auf diesem Handy.',
  promises: 'ohne Konto · ohne Cloud · werbefrei',
  startFresh: 'Neu anfangen',
  restoreBackup: 'Backup einspielen',
} satisfies Translation<typeof en>;
