import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  keepReading: 'Reprendre',
  unread: 'nouveau',
  finished: 'lu',
  percent: '{{percent}} %',
  justAdded: 'Ajouté à l’instant',
  showAll: 'Tout afficher',
  actionsFor: 'Actions pour {{name}}',
  deleteTitle: 'Supprimer « {{name}} » ?',
  deleteMessage:
    'Ses signets et votre progression seront aussi supprimés. Votre fichier d’origine reste intact.',
} satisfies Translation<typeof en>;
