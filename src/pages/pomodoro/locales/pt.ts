import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Pomodoro',
  workLabel: 'Foco · rodada {{round}} de {{total}}',
  restLabel: 'Pausa · rodada {{round}} de {{total}}',
  finished: 'Sessão concluída',
  plan: '{{work}} min de foco e {{rest}} min de pausa',
  breakAt: 'Pausa de {{minutes}} min às {{time}}',
  roundAt: 'Rodada {{round}} às {{time}}',
  endsAt: 'Termina às {{time}}',
  finishedHint: 'Recomece quando quiser.',
  noRoundsToday: 'Nenhuma rodada concluída hoje',
  roundsToday_one: '{{count}} rodada hoje · {{minutes}} min',
  roundsToday_other: '{{count}} rodadas hoje · {{minutes}} min',
  settings: 'Sessão',
  settingsHint: 'As mudanças valem a partir da próxima sessão.',
  workMinutes: 'Foco',
  breakMinutes: 'Pausa',
  longBreakMinutes: 'Pausa longa',
  roundCount: 'Rodadas',
  minutes: '{{minutes}} min',
  off: 'Não',
  roundFinished: 'Rodada {{round}} de {{total}} concluída',
  breakFinished: 'A pausa acabou',
  takeBreak: 'Faça uma pausa de {{minutes}} min.',
  startRound: 'A rodada {{round}} de {{total}} começa agora.',
} satisfies Translation<typeof en>;
