import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  keepReading: 'Continuar lendo',
  unread: 'novo',
  finished: 'lido',
  percent: '{{percent}}%',
  justAdded: 'Recém-adicionado',
  showAll: 'Ver tudo',
  actionsFor: 'Ações para {{name}}',
  deleteTitle: 'Excluir “{{name}}”?',
  deleteMessage:
    'Os marcadores e seu progresso também serão excluídos. O arquivo original fica intacto.',
} satisfies Translation<typeof en>;
