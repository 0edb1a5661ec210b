import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  backupTitle: 'Sauvegarde',
  introTitle: 'Un fichier scellé',
  intro: 'Tout Holdall, protégé par la clé de votre choix.',
  key: 'Clé de sauvegarde',
  keyHint: 'Au moins {{minLength}} caractères',
  repeatKey: 'Confirmez la clé',
  keyTooShort: 'Utilisez au moins {{minLength}} caractères',
  keysDiffer: 'Les deux clés sont différentes',
  keyWarning: 'Notez la clé. Sans elle, nul ne peut ouvrir le fichier, pas même nous.',
  createBackup: 'Créer la sauvegarde',
  sealing: 'Scellement de la sauvegarde',
  checking: 'Vérification de la sauvegarde',
  skipPin: 'Sauvegarder sans le PIN',
  skipPinTitle: 'Exclure Coffre, Fichiers et Images ?',
  skipPinMessage: 'Ils nécessitent votre PIN. Tout le reste sera sauvegardé.',
  skipCardTitle: 'Exclure votre carte de Lettres ?',
  skipCardMessage:
    'Ce téléphone ne peut pas lire la clé secrète de la carte. Un redémarrage peut aider. Vos lettres et tout le reste peuvent quand même être sauvegardés.',
  leaveOut: 'Exclure',
  partialBackup:
    'Créée sans le PIN, cette sauvegarde ne contient ni Coffre, ni Fichiers, ni Images.',
  readyTitle: 'Votre sauvegarde est prête',
  readyMessage: 'Conservez-la ailleurs que sur ce téléphone.',
  deliveredTitle: 'Sauvegarde terminée',
  deliveredMessage: 'Vérifiez que le fichier est bien arrivé et gardez sa clé en lieu sûr.',
  saveTo: 'Enregistrer…',
  leaveTitle: 'Abandonner cette sauvegarde ?',
  leaveMessage: 'Vous ne l’avez encore ni enregistrée ni partagée.',
  restoreTitle: 'Restaurer',
  chooseHint: 'Choisissez votre sauvegarde. Son nom se termine par .holdall.',
  chooseFile: 'Choisir un fichier',
  chooseAnotherFile: 'Changer de fichier',
  opening: 'Ouverture du fichier. Une grosse sauvegarde peut prendre quelques minutes.',
  restore: 'Restaurer',
  replaceTitle: 'Tout remplacer ?',
  replaceMessage:
    'Tout le contenu de Holdall sur ce téléphone sera remplacé par la sauvegarde du {{date}}.',
  replacePartialMessage:
    'Tout le contenu de Holdall sur ce téléphone sera remplacé par la sauvegarde du {{date}}. Elle a été créée sans le PIN : Coffre, Fichiers et Images seront vides.',
  replace: 'Remplacer',
  partialTitle: 'Restaurer cette sauvegarde ?',
  restoring: 'Restauration',
  restored: 'Sauvegarde restaurée',
  keyIncorrect: 'Clé incorrecte',
  notBackup:
    'Ce n’est pas une sauvegarde Holdall. Cherchez un fichier dont le nom se termine par .holdall.',
  damagedBackup:
    'Cette sauvegarde est endommagée ou incomplète. Rien n’a été modifié. Essayez une autre copie.',
  newerBackup:
    'Cette sauvegarde vient d’une version plus récente de Holdall. Mettez l’app à jour, puis réessayez.',
  'notEnoughSpace.backup':
    'Espace insuffisant pour la sauvegarde. Libérez de l’espace, puis réessayez.',
  'notEnoughSpace.restore':
    'Espace insuffisant. Il faut le double de la taille du fichier. Libérez de l’espace, puis réessayez.',
  backupFailed: 'La sauvegarde n’a pas pu être créée. Réessayez.',
  restoreFailed: 'Ce fichier n’a pas pu être lu. Rien n’a été modifié. Choisissez-le à nouveau.',
} satisfies Translation<typeof en>;
