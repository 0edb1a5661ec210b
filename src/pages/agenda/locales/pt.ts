import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Agenda',
  tomorrow: 'Amanhã',
  empty: 'Timers em andamento, alarmes e lembretes aparecem aqui.',
  addAlarm: 'Adicionar alarme',
  nothingUpcoming: 'Mais nada nos próximos 7 dias.',
  incomplete: 'Não foi possível carregar alguns lembretes.',
} satisfies Translation<typeof en>;
