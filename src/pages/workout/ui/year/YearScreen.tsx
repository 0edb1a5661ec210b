import { millisecondsInHour } from 'date-fns/constants';
import range from 'lodash-es/range';
import { useState, type ReactNode } from 'react';
import {
  sumTotals,
  useDailyTotals,
  type DailyTotals,
  type WorkoutFilter,
} from '../../../../entities/workout';
import { useFormatter, useTranslate } from '../../../../shared/i18n';
import { METERS_PER_UNIT, parseLocalDate } from '../../../../shared/lib';
import { useServices } from '../../../../shared/services';
import { DateNavigator, QueryContent, Screen, Section } from '../../../../shared/ui';
import { BlockColumns, TotalsRow, useWorkoutFormatter } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';
import { KindFilter } from '../KindFilter';
import { ActiveDayGrid } from './ActiveDayGrid';

interface MonthChartProps {
  months: Date[];
  days: DailyTotals[];
  showsDistance: boolean;
}

function MonthChart({ months, days, showsDistance }: MonthChartProps): ReactNode {
  const t = useTranslate(workoutLocales);
  const { formatDate, formatNumber } = useFormatter();
  const { formatDistanceWithUnit, formatTotalTime, units } = useWorkoutFormatter();

  const columns = months.map(month => {
    const { distanceMeters, durationMs } = sumTotals(
      days.filter(({ date }) => parseLocalDate(date).getMonth() === month.getMonth()),
    );
    const [value, amount] = showsDistance
      ? [distanceMeters / METERS_PER_UNIT[units.distance], formatDistanceWithUnit(distanceMeters)]
      : [durationMs / millisecondsInHour, formatTotalTime(durationMs)];
    return {
      value,
      // Without a thousands separator, for which a column has no room.
      valueText: value < 1 ? formatNumber(value, 1) : String(Math.round(value)),
      label: formatDate(month, 'monthNarrow'),
      summary: `${formatDate(month, 'month')}: ${amount}`,
    };
  });

  return (
    <Section title={t(showsDistance ? `distanceByMonth.${units.distance}` : 'hoursByMonth')}>
      <BlockColumns columns={columns} blockCount={13} />
    </Section>
  );
}

export default function YearScreen(): ReactNode {
  const t = useTranslate(workoutLocales);
  const currentYear = new Date(useServices().clock.getTime()).getFullYear();
  const [year, setYear] = useState(currentYear);
  const [filter, setFilter] = useState<WorkoutFilter>('all');
  const query = useDailyTotals(filter, { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` });
  const months = range(12).map(monthIndex => new Date(year, monthIndex, 1, 12));

  const subheader = (
    <>
      <KindFilter filter={filter} onChange={setFilter} />
      <DateNavigator
        unit="year"
        title={String(year)}
        isNextDisabled={year >= currentYear}
        onStep={offset => setYear(year + offset)}
      />
    </>
  );

  return (
    <Screen title={t('year')} subheader={subheader}>
      <QueryContent query={query}>
        {days => (
          <>
            <TotalsRow totals={sumTotals(days)} filter={filter} />
            <Section title={t('activeDays')}>
              <ActiveDayGrid
                months={months}
                days={days}
                summary={t('activeDayCount', { count: days.length, year })}
              />
            </Section>
            <MonthChart
              months={months}
              days={days}
              showsDistance={filter === 'run' || filter === 'cycling'}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
