import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  tagline: 'Tus herramientas diarias.\nSolo en este teléfono.',
  promises: 'sin cuenta · sin nube · sin anuncios',
  startFresh: 'Empezar de cero',
  restoreBackup: 'Restaurar copia',
} satisfies Translation<typeof en>;
