import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Strates',
  heading: 'Strates protégées',
  introduction:
    'Un espace à part pour vos notes et fichiers, derrière une clé que personne d’autre ne connaît.',
  key: 'Clé',
  keyPlaceholder: 'Au moins {{length}} caractères',
  keyTooShort: 'Utilisez au moins {{length}} caractères.',
  recoveryWarning: 'Une clé perdue est irrécupérable. Les majuscules et les espaces comptent.',
  'tab.notes': 'Notes',
  'tab.files': 'Fichiers',
  noFiles: 'Les fichiers gardés ici ne s’ouvrent qu’avec votre clé.',
  unsavedChanges: 'Pas encore enregistré. Libérez de l’espace avant de fermer Holdall.',
  confirmTitle: 'Confirmez votre clé',
  confirmMessage:
    'Saisissez-la à nouveau, pour qu’une faute de frappe ne vous prive pas de vos ajouts.',
  keyMismatch:
    'Ce n’est pas la clé saisie à l’ouverture. Si la première contenait une faute, revenez en arrière et recommencez.',
  continue: 'Continuer',
} satisfies Translation<typeof en>;
