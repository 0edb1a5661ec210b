import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  'channel.alarm': 'Alarmes e timers',
  'channel.timer': 'Rodadas e pausas',
  'channel.reminder': 'Lembretes',
  snooze: 'Adiar',
  dismiss: 'Parar',
  'permission.denied': 'As notificações estão desativadas, então nada vai tocar.',
  'permission.channelBlocked':
    'Algumas notificações do Holdall estão desativadas, então pode não tocar.',
  'permission.inexact': 'Pode tocar com atraso até você permitir “Alarmes e lembretes”.',
  schedulingFailed: 'Não foi possível agendar alguns lembretes.',
} satisfies Translation<typeof en>;
