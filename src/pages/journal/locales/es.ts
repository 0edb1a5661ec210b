import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Diario',
  empty: 'Escribe unas líneas sobre cada día.',
  searchJournal: 'Buscar en el diario',
  closeSearch: 'Cerrar búsqueda',
  calendar: 'Calendario',
  writeToday: 'Escribir sobre hoy',
  todayPrompt: '¿Qué tal tu día?',
  continuePrompt: '¿Algo más sobre hoy?',
  dayPrompt: '¿Cómo fue este día?',
  entry: 'Entrada',
  entryText: 'Texto de la entrada',
  moodValue: 'Ánimo: {{mood}}',
  hasEntry: 'Tiene una entrada',
  entryCount_one: '{{count}} entrada',
  entryCount_other: '{{count}} entradas',
  emptyMonth: 'Nada escrito este mes. Toca un día para empezar.',
  changeDate: 'Cambiar fecha',
  changeDateFrom: 'Cambiar fecha, {{date}}',
  moved: 'Movida al {{date}}',
  occupiedTitle: 'El {{date}} ya tiene una entrada',
  occupiedMessage: 'Cada día tiene una sola entrada, así que esta se queda donde está.',
  openThatDay: 'Abrir ese día',
  deleted: 'Entrada eliminada',
} satisfies Translation<typeof en>;
