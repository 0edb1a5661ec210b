import type { Translation } from '../../../shared/i18n';
import type en from './en';

export default {
  title: 'Pomodoro',
  workLabel: 'Enfoque · ronda {{round}} de {{total}}',
  restLabel: 'Descanso · ronda {{round}} de {{total}}',
  finished: 'Sesión terminada',
  plan: '{{work}} min de enfoque y {{rest}} min de descanso',
  breakAt: 'Descanso de {{minutes}} min: {{time}}',
  roundAt: 'Ronda {{round}}: {{time}}',
  endsAt: 'Termina: {{time}}',
  finishedHint: 'Vuelve a empezar cuando quieras.',
  noRoundsToday: 'Ninguna ronda terminada hoy',
  roundsToday_one: '{{count}} ronda hoy · {{minutes}} min',
  roundsToday_other: '{{count}} rondas hoy · {{minutes}} min',
  settings: 'Sesión',
  settingsHint: 'Los cambios se aplican desde la próxima sesión.',
  workMinutes: 'Enfoque',
  breakMinutes: 'Descanso',
  longBreakMinutes: 'Descanso largo',
  roundCount: 'Rondas',
  minutes: '{{minutes}} min',
  off: 'No',
  roundFinished: 'Ronda {{round}} de {{total}} terminada',
  breakFinished: 'Se acabó el descanso',
  takeBreak: 'Descansa {{minutes}} min.',
  startRound: 'Empieza la ronda {{round}} de {{total}}.',
} satisfies Translation<typeof en>;
