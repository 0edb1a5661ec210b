import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Pomodoro',
  workLabel: 'Travail · tour {{round}} sur {{total}}',
  restLabel: 'Pause · tour {{round}} sur {{total}}',
  finished: 'Session terminée',
  plan: '{{work}} min de travail, puis {{rest}} min de pause',
  breakAt: 'Pause de {{minutes}} min à {{time}}',
  roundAt: 'Tour {{round}} à {{time}}',
  endsAt: 'Fin à {{time}}',
  finishedHint: 'Recommencez quand vous voulez.',
  noRoundsToday: 'Aucun tour terminé aujourd’hui',
  roundsToday_one: '{{count}} tour aujourd’hui · {{minutes}} min',
  roundsToday_other: '{{count}} tours aujourd’hui · {{minutes}} min',
  settings: 'Session',
  settingsHint: 'Les changements s’appliquent à la prochaine session.',
  workMinutes: 'Travail',
  breakMinutes: 'Pause',
  longBreakMinutes: 'Pause longue',
  roundCount: 'Tours',
  minutes: '{{minutes}} min',
  off: 'Non',
  roundFinished: 'Tour {{round}} sur {{total}} terminé',
  breakFinished: 'La pause est finie',
  takeBreak: 'Faites une pause de {{minutes}} min.',
  startRound: 'Le tour {{round}} sur {{total}} commence.',
} satisfies Translation<typeof en>;
