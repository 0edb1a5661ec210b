import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Diário',
  empty: 'Escreva algumas linhas sobre cada dia.',
  searchJournal: 'Buscar no diário',
  closeSearch: 'Fechar busca',
  calendar: 'Calendário',
  writeToday: 'Escrever sobre hoje',
  todayPrompt: 'Como foi seu dia?',
  continuePrompt: 'Algo mais sobre hoje?',
  dayPrompt: 'Como foi este dia?',
  entry: 'Registro',
  entryText: 'Texto do registro',
  moodValue: 'Humor: {{mood}}',
  hasEntry: 'Tem registro',
  entryCount_one: '{{count}} registro',
  entryCount_other: '{{count}} registros',
  emptyMonth: 'Nada escrito neste mês. Toque em um dia para começar.',
  changeDate: 'Mudar data',
  changeDateFrom: 'Mudar data, {{date}}',
  moved: 'Movido para {{date}}',
  occupiedTitle: 'Já há um registro em {{date}}',
  occupiedMessage: 'Cada dia tem um só registro, então este fica onde está.',
  openThatDay: 'Abrir esse dia',
  deleted: 'Registro excluído',
} satisfies Translation<typeof en>;
