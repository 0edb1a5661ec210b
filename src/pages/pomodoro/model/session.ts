import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';
import { buildRounds, getRoundCount, type Phase, type Timer } from '../../../entities/timer';
import { getTranslate } from '../../../shared/i18n';
import { defineSetting } from '../../../shared/storage';
import { pomodoroLocales } from '../locales';

export const SESSION_LIMITS = {
  workMinutes: { minimum: 5, maximum: 180, step: 5 },
  breakMinutes: { minimum: 1, maximum: 60, step: 1 },
  longBreakMinutes: { minimum: 0, maximum: 90, step: 5 },
  roundCount: { minimum: 1, maximum: 12, step: 1 },
};

function buildFieldSchema(field: keyof typeof SESSION_LIMITS): z.ZodInt {
  return z.int().min(SESSION_LIMITS[field].minimum).max(SESSION_LIMITS[field].maximum);
}

const sessionSchema = z.object({
  workMinutes: buildFieldSchema('workMinutes'),
  breakMinutes: buildFieldSchema('breakMinutes'),
  longBreakMinutes: buildFieldSchema('longBreakMinutes'),
  roundCount: buildFieldSchema('roundCount'),
});

export const SESSION_FIELDS = sessionSchema.keyof().options;

export const sessionSetting = defineSetting('pomodoro.session', sessionSchema, {
  workMinutes: 25,
  breakMinutes: 5,
  longBreakMinutes: 15,
  roundCount: 4,
});

/** The long break follows the last round. */
export function buildSessionPhases(session: z.infer<typeof sessionSchema>): Phase[] {
  const { workMinutes, breakMinutes, longBreakMinutes, roundCount } = session;
  const rounds = buildRounds(
    roundCount,
    workMinutes * millisecondsInMinute,
    breakMinutes * millisecondsInMinute,
  );
  if (longBreakMinutes === 0) return rounds;
  const durationMs = longBreakMinutes * millisecondsInMinute;
  return [...rounds, { type: 'longRest', roundNumber: roundCount, durationMs }];
}

export function getPhaseLabel(timer: Timer, phaseIndex: number): string {
  const t = getTranslate(pomodoroLocales);
  const phase = timer.phases.at(phaseIndex);
  if (!phase) return t('finished');
  if (phase.type === 'longRest') return t('longBreakMinutes');
  const values = { round: phase.roundNumber, total: getRoundCount(timer) };
  return t(phase.type === 'work' ? 'workLabel' : 'restLabel', values);
}
