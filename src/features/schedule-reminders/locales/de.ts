import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  'channel.alarm': 'Wecker und Timer',
  'channel.timer': 'Runden und Pausen',
  'channel.reminder': 'Erinnerungen',
  snooze: 'Schlummern',
  dismiss: 'Stopp',
  'permission.denied': 'Mitteilungen sind aus, daher klingelt nichts.',
  'permission.channelBlocked':
    'Einige Mitteilungen von Holdall sind aus, daher klingelt es vielleicht nicht.',
  'permission.inexact':
    'Es klingelt vielleicht zu spät, solange du „Wecker und Erinnerungen“ nicht erlaubst.',
  schedulingFailed: 'Einige Erinnerungen konnten nicht gestellt werden.',
} satisfies Translation<typeof en>;
