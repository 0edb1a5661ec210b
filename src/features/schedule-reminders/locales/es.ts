import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  'channel.alarm': 'Alarmas y temporizadores',
  'channel.timer': 'Rondas y descansos',
  'channel.reminder': 'Recordatorios',
  snooze: 'Posponer',
  dismiss: 'Detener',
  'permission.denied': 'Las notificaciones están desactivadas, así que no sonará nada.',
  'permission.channelBlocked':
    'Algunas notificaciones de Holdall están desactivadas, así que quizá no suene.',
  'permission.inexact': 'Puede sonar tarde hasta que permitas «Alarmas y recordatorios».',
  schedulingFailed: 'No se pudieron programar algunos recordatorios.',
} satisfies Translation<typeof en>;
