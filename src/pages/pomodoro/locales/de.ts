import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Pomodoro',
  workLabel: 'Fokus · Runde {{round}} von {{total}}',
  restLabel: 'Pause · Runde {{round}} von {{total}}',
  finished: 'Sitzung beendet',
  plan: '{{work}} min Fokus, dann {{rest}} min Pause',
  breakAt: '{{minutes}} min Pause um {{time}}',
  roundAt: 'Runde {{round}} um {{time}}',
  endsAt: 'Endet um {{time}}',
  finishedHint: 'Starte neu, wenn du so weit bist.',
  noRoundsToday: 'Heute noch keine Runde',
  roundsToday_one: '{{count}} Runde heute · {{minutes}} min',
  roundsToday_other: '{{count}} Runden heute · {{minutes}} min',
  settings: 'Sitzung',
  settingsHint: 'Änderungen gelten ab der nächsten Sitzung.',
  workMinutes: 'Fokus',
  breakMinutes: 'Pause',
  longBreakMinutes: 'Lange Pause',
  roundCount: 'Runden',
  minutes: '{{minutes}} min',
  off: 'Aus',
  roundFinished: 'Runde {{round}} von {{total}} geschafft',
  breakFinished: 'Die Pause ist vorbei',
  takeBreak: 'Mach {{minutes}} min Pause.',
  startRound: 'Runde {{round}} von {{total}} beginnt jetzt.',
} satisfies Translation<typeof en>;
