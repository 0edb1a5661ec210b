import type { Translation } from '../../shared/i18n';
import type en from './en';

export default {
  home: 'Accueil',
  agenda: 'Agenda',
  settings: 'Réglages',
  errorTitle: 'Désolé',
  crashMessage:
    'Un problème est survenu sur cet écran. Tout ce que vous avez enregistré est toujours là.',
  storageMessage:
    'Holdall n’a pas pu ouvrir vos données et les a laissées intactes. Redémarrez le téléphone et réessayez. Ne réinstallez pas l’app : cela les effacerait.',
  newerDataMessage:
    'Vos données viennent d’une version plus récente de Holdall. Mettez l’app à jour pour les ouvrir.',
} satisfies Translation<typeof en>;
