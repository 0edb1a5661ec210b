import { millisecondsInHour } from 'date-fns/constants';
import range from 'lodash-es/range';
import { useState, type ReactNode } from 'react';
import {
  sumTotals,
  useDailyTotals,
  type DailyTotals,
  type WorkoutFilter,
} from '../../../../entities/workout';
import { commonLocales, useFormatter, useTranslate } from '../../../../shared/i18n';
import { METERS_PER_UNIT, parseLocalDate } from '../../../../shared/lib';
import { useServices } from '../../../../shared/services';
import { IconButton, QueryContent, Screen, Section } from '../../../../shared/ui';
import { BlockColumns, TotalsRow, useWorkoutFormatter } from '../../../../widgets/workout-display';
import { workoutLocales } from '../../locales';
import { KindFilter } from '../KindFilter';
import { ActiveDayGrid } from './ActiveDayGrid';

const BLOCK_COUNT = 13;
// In hours, kilometres or miles.
const MIN_BLOCK_VALUE = 0.25;

interface MonthChartProps {
  months: Date[];
  days: DailyTotals[];
  showsDistance: boolean;
}

function MonthChart({ months, days, showsDistance }: MonthChartProps): ReactNode {
  const t = useTranslate(workoutLocales);
  const { formatDate } = useFormatter();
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
      valueText: value < 1 ? '<1' : String(Math.round(value)),
      label: formatDate(month, 'monthNarrow'),
      summary: `${formatDate(month, 'month')}: ${amount}`,
    };
  });

  return (
    <Section title={t(showsDistance ? `distanceByMonth.${units.distance}` : 'hoursByMonth')}>
      <BlockColumns columns={columns} blockCount={BLOCK_COUNT} minBlockValue={MIN_BLOCK_VALUE} />
    </Section>
  );
}

export default function YearScreen(): ReactNode {
  const t = useTranslate(workoutLocales);
  const tCommon = useTranslate(commonLocales);
  const currentYear = new Date(useServices().clock.getTime()).getFullYear();
  const [year, setYear] = useState(currentYear);
  const [filter, setFilter] = useState<WorkoutFilter>('all');
  const query = useDailyTotals(filter, { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` });
  const months = range(12).map(monthIndex => new Date(year, monthIndex, 1, 12));

  const yearButtons = (
    <>
      <IconButton
        icon="chevron-left"
        label={tCommon('previous.year')}
        onPress={() => setYear(year - 1)}
      />
      <IconButton
        icon="chevron-right"
        label={tCommon('next.year')}
        isDisabled={year >= currentYear}
        onPress={() => setYear(year + 1)}
      />
    </>
  );

  return (
    <Screen
      title={String(year)}
      actions={yearButtons}
      subheader={<KindFilter filter={filter} onChange={setFilter} />}
    >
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
