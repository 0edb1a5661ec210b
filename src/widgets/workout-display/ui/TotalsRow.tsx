import type { ReactNode } from 'react';
import type { Totals, WorkoutFilter } from '../../../entities/workout';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { Statistic, StatisticRow } from '../../../shared/ui';
import { displayLocales } from '../locales';
import { useWorkoutFormatter } from './useWorkoutFormatter';

const MAX_METERS_WITH_DECIMAL = 100_000;

export function TotalsRow({
  totals,
  filter,
}: {
  totals: Totals;
  filter: WorkoutFilter;
}): ReactNode {
  const t = useTranslate(displayLocales);
  const { formatNumber } = useFormatter();
  const formatter = useWorkoutFormatter();
  const { workoutCount, durationMs, distanceMeters, volumeKg } = totals;
  const showsVolume = filter === 'strength' || (filter === 'all' && distanceMeters === 0);
  const digitCount = distanceMeters < MAX_METERS_WITH_DECIMAL ? 1 : 0;
  return (
    <StatisticRow>
      <Statistic
        value={formatNumber(workoutCount)}
        label={t(`countLabel.${filter}`, { count: workoutCount })}
      />
      {showsVolume ? (
        <Statistic value={formatter.formatWeight(volumeKg, 0)} label={formatter.volumeLabel} />
      ) : (
        <Statistic
          value={formatter.formatDistance(distanceMeters, digitCount)}
          label={formatter.distanceLabel}
        />
      )}
      <Statistic value={formatter.formatTotalTime(durationMs)} label={formatter.timeLabel} />
    </StatisticRow>
  );
}
