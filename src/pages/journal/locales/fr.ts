import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Journal',
  empty: 'Écrivez quelques lignes sur chaque journée.',
  searchJournal: 'Chercher une entrée',
  closeSearch: 'Fermer la recherche',
  calendar: 'Calendrier',
  writeToday: 'Raconter ma journée',
  todayPrompt: 'Et cette journée ?',
  continuePrompt: 'Autre chose aujourd’hui ?',
  dayPrompt: 'Comment était cette journée ?',
  entry: 'Entrée',
  entryText: 'Texte de l’entrée',
  moodValue: 'Humeur : {{mood}}',
  hasEntry: 'Contient une entrée',
  entryCount_one: '{{count}} entrée',
  entryCount_other: '{{count}} entrées',
  emptyMonth: 'Rien d’écrit ce mois-ci. Touchez un jour pour commencer.',
  changeDate: 'Changer la date',
  changeDateFrom: 'Changer la date, {{date}}',
  moved: 'Déplacée au {{date}}',
  occupiedTitle: 'Le {{date}} a déjà une entrée',
  occupiedMessage: 'Chaque jour n’a qu’une entrée : celle-ci reste à sa place.',
  openThatDay: 'Ouvrir ce jour',
  deleted: 'Entrée supprimée',
} satisfies Translation<typeof en>;
