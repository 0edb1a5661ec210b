import { useMemo } from 'react';
import { useUnits } from '../../../entities/settings';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { displayLocales } from '../locales';
import { createWorkoutFormatter, type WorkoutFormatter } from '../model/workoutFormatter';

export function useWorkoutFormatter(): WorkoutFormatter {
  const t = useTranslate(displayLocales);
  const formatter = useFormatter();
  const [units] = useUnits();
  return useMemo(() => createWorkoutFormatter(units, formatter, t), [formatter, t, units]);
}
