import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Agenda',
  tomorrow: 'Demain',
  empty: 'Les minuteurs en cours, alarmes et rappels s’affichent ici.',
  addAlarm: 'Ajouter une alarme',
  nothingUpcoming: 'Rien d’autre dans les 7 prochains jours.',
  incomplete: 'Certains rappels n’ont pas pu être chargés.',
} satisfies Translation<typeof en>;
