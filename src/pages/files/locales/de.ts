import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Dateien',
  empty: 'Bewahre hier deine Scans und Dokumente auf.',
  editPages: 'Seiten bearbeiten',
} satisfies Translation<typeof en>;
