import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Agenda',
  tomorrow: 'Mañana',
  empty: 'Aquí verás temporizadores en marcha, alarmas y recordatorios.',
  addAlarm: 'Añadir alarma',
  nothingUpcoming: 'Nada más en los próximos 7 días.',
  incomplete: 'No se pudieron cargar algunos recordatorios.',
} satisfies Translation<typeof en>;
