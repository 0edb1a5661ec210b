import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  'channel.alarm': 'Alarmes et minuteurs',
  'channel.timer': 'Tours et pauses',
  'channel.reminder': 'Rappels',
  snooze: 'Reporter',
  dismiss: 'Arrêter',
  'permission.denied': 'Les notifications sont désactivées : rien ne sonnera.',
  'permission.channelBlocked':
    'Certaines notifications de Holdall sont désactivées : cela risque de ne pas sonner.',
  'permission.inexact':
    'Cela peut sonner en retard tant que « Alarmes et rappels » n’est pas autorisé.',
  schedulingFailed: 'Certains rappels n’ont pas pu être programmés.',
} satisfies Translation<typeof en>;
