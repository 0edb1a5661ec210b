import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Tagebuch',
  empty: 'Halte jeden Tag in ein paar Zeilen fest.',
  searchJournal: 'Im Tagebuch suchen',
  closeSearch: 'Suche schließen',
  calendar: 'Kalender',
  writeToday: 'Über heute schreiben',
  todayPrompt: 'Wie war dein Tag?',
  continuePrompt: 'Noch etwas zu heute?',
  dayPrompt: 'Wie war dieser Tag?',
  entry: 'Eintrag',
  entryText: 'Text des Eintrags',
  moodValue: 'Stimmung: {{mood}}',
  hasEntry: 'Mit Eintrag',
  entryCount_one: '{{count}} Eintrag',
  entryCount_other: '{{count}} Einträge',
  emptyMonth: 'In diesem Monat steht noch nichts. Tippe auf einen Tag.',
  changeDate: 'Datum ändern',
  changeDateFrom: 'Datum ändern, {{date}}',
  moved: 'Verschoben auf den {{date}}',
  occupiedTitle: 'Für den {{date}} gibt es schon einen Eintrag',
  occupiedMessage: 'Jeder Tag hat nur einen Eintrag, daher bleibt dieser, wo er ist.',
  openThatDay: 'Den Tag öffnen',
  deleted: 'Eintrag gelöscht',
} satisfies Translation<typeof en>;
