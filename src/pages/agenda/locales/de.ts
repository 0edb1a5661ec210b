import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Agenda',
  tomorrow: 'Morgen',
  empty: 'Laufende Timer, Wecker und Erinnerungen erscheinen hier.',
  addAlarm: 'Wecker stellen',
  nothingUpcoming: 'Sonst nichts in den nächsten 7 Tagen.',
  incomplete: 'Einige Erinnerungen konnten nicht geladen werden.',
} satisfies Translation<typeof en>;
