import type { RussianTranslation } from '../../../shared/i18n';
import type en from './en';

export default {
  'channel.alarm': 'Будильники и таймеры',
  'channel.timer': 'Раунды и перерывы',
  'channel.reminder': 'Напоминания',
  snooze: 'Отложить',
  dismiss: 'Выключить',
  'permission.denied': 'Уведомления выключены, поэтому сигнала не будет.',
  'permission.channelBlocked':
    'Часть уведомлений Holdall выключена, поэтому сигнала может не быть.',
  'permission.inexact': 'Сигнал может опаздывать, пока вы не разрешите «Будильники и напоминания».',
  schedulingFailed: 'Не удалось установить часть напоминаний.',
} satisfies RussianTranslation<typeof en>;
