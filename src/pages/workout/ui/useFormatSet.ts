import { useTranslate } from '../../../shared/i18n';
import { useWorkoutFormatter } from '../../../widgets/workout-display';
import { workoutLocales } from '../locales';
import type { SetValues } from '../model/setRepository';

/** Returns a function that writes a set as "62.5 kg × 8", or as "8 reps" without a weight. */
export function useFormatSet(): (set: SetValues) => string {
  const t = useTranslate(workoutLocales);
  const { formatWeight, weightLabel } = useWorkoutFormatter();
  return ({ weightKg, repCount }) =>
    weightKg === 0
      ? t('repCount', { count: repCount })
      : t('weightedSet', { weight: formatWeight(weightKg), unit: weightLabel, reps: repCount });
}
