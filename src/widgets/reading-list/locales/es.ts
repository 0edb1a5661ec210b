import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  keepReading: 'Seguir leyendo',
  unread: 'nuevo',
  finished: 'leído',
  percent: '{{percent}}%',
  justAdded: 'Recién añadido',
  showAll: 'Ver todo',
  actionsFor: 'Acciones para {{name}}',
  deleteTitle: '¿Eliminar «{{name}}»?',
  deleteMessage:
    'También se borran sus marcadores y tu progreso. El archivo original queda intacto.',
} satisfies Translation<typeof en>;
