import type { ReactNode } from 'react';
import type { WorkoutSummary } from '../../../entities/workout';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { formatDuration } from '../../../shared/lib';
import { Statistic, StatisticRow } from '../../../shared/ui';
import { useWorkoutFormatter } from '../../../widgets/workout-display';
import { workoutLocales } from '../locales';

export function StrengthStatistics({
  durationMs,
  volumeKg,
  setCount,
}: Pick<WorkoutSummary, 'durationMs' | 'volumeKg' | 'setCount'>): ReactNode {
  const t = useTranslate(workoutLocales);
  const { formatNumber } = useFormatter();
  const { formatWeight, timeLabel, volumeLabel } = useWorkoutFormatter();
  return (
    <StatisticRow>
      <Statistic value={formatDuration(durationMs / 1000, 2)} label={timeLabel} />
      <Statistic value={formatWeight(volumeKg, 0)} label={volumeLabel} />
      <Statistic value={formatNumber(setCount)} label={t('setsDoneLabel', { count: setCount })} />
    </StatisticRow>
  );
}
