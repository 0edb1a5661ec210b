import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Coffre',
  'tab.files': 'Fichiers',
  'tab.images': 'Images',
  'empty.files':
    'Les fichiers du Coffre sont chiffrés. Ajoutez-en ou déplacez-les depuis Fichiers.',
  'empty.images': 'Les photos du Coffre sont chiffrées. Ajoutez-en ou déplacez-les depuis Images.',
  security: 'Sécurité',
  summaryTitle: 'Déverrouillé',
  summary: 'Coffre, Fichiers et Images se verrouillent après une minute hors de Holdall.',
  unlocking: 'Déverrouillage',
  changePin: 'Changer le PIN',
  pinChanged: 'PIN modifié',
  lockNow: 'Verrouiller',
  recoveryWarning:
    'Un PIN oublié ne peut pas être réinitialisé. Une sauvegarde restaurée demande le PIN que vous aviez à sa création.',
} satisfies Translation<typeof en>;
