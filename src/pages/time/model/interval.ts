import range from 'lodash-es/range';
import { z } from 'zod';
import { buildRounds, getRoundCount, type Phase, type Timer } from '../../../entities/timer';
import { getTranslate } from '../../../shared/i18n';
import { defineSetting } from '../../../shared/storage';
import { timeLocales } from '../locales';

export const MAX_ROUND_COUNT = 99;

/** The selectable durations. The step grows with the duration, to keep the taps few. */
export const DURATION_STEPS_SECONDS = [
  ...range(0, 60, 5),
  ...range(60, 180, 15),
  ...range(180, 300, 30),
  ...range(300, 1200, 60),
  ...range(1200, 3601, 300),
];

const durationSchema = z.literal(DURATION_STEPS_SECONDS);
const intervalSchema = z.object({
  workSeconds: durationSchema.refine(seconds => seconds > 0),
  restSeconds: durationSchema,
  preparationSeconds: durationSchema,
  roundCount: z.int().min(1).max(MAX_ROUND_COUNT),
});

export const intervalSetting = defineSetting('time.interval', intervalSchema, {
  workSeconds: 40,
  restSeconds: 20,
  preparationSeconds: 10,
  roundCount: 8,
});

export function buildIntervalPhases(interval: z.infer<typeof intervalSchema>): Phase[] {
  const { workSeconds, restSeconds, preparationSeconds, roundCount } = interval;
  const rounds = buildRounds(roundCount, workSeconds * 1000, restSeconds * 1000);
  if (preparationSeconds === 0) return rounds;
  return [
    { type: 'preparation', roundNumber: 1, durationMs: preparationSeconds * 1000 },
    ...rounds,
  ];
}

export function getIntervalLabel(timer: Timer, phaseIndex: number): string {
  const t = getTranslate(timeLocales);
  const phase = timer.phases.at(phaseIndex);
  if (!phase) return t('intervalFinished');
  if (phase.type === 'preparation') return t('preparationSeconds');
  const values = { round: phase.roundNumber, total: getRoundCount(timer) };
  return t(phase.type === 'work' ? 'workLabel' : 'restLabel', values);
}
