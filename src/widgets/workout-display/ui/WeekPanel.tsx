import { addDays } from 'date-fns/addDays';
import { millisecondsInMinute } from 'date-fns/constants';
import range from 'lodash-es/range';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sumTotals, useDailyTotals, type WorkoutFilter } from '../../../entities/workout';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import {
  DAYS_PER_WEEK,
  formatLocalDate,
  getFirstWeekday,
  getWeekdayIndex,
  parseLocalDate,
} from '../../../shared/lib';
import { useCurrentTime, useServices } from '../../../shared/services';
import { spacing } from '../../../shared/theme';
import { Panel, QueryContent, Text } from '../../../shared/ui';
import { displayLocales } from '../locales';
import { BlockColumns } from './BlockColumns';
import { TotalsRow } from './TotalsRow';
import { useWorkoutFormatter } from './useWorkoutFormatter';

function listWeekDates(now: number, firstWeekday: number): string[] {
  const todayIndex = getWeekdayIndex(new Date(now), firstWeekday);
  return range(DAYS_PER_WEEK).map(index => formatLocalDate(addDays(now, index - todayIndex)));
}

export function WeekPanel({ filter }: { filter: WorkoutFilter }): ReactNode {
  const t = useTranslate(displayLocales);
  const { formatDate } = useFormatter();
  const { formatTotalTime } = useWorkoutFormatter();
  const { region } = useServices();
  const now = useCurrentTime(millisecondsInMinute);
  const dates = listWeekDates(now, getFirstWeekday(region.getSettings().countryCode));
  const query = useDailyTotals(filter, { firstDate: dates[0], lastDate: dates[DAYS_PER_WEEK - 1] });

  const columns = dates.map(date => {
    const durationMs = query.data?.find(totals => totals.date === date)?.durationMs ?? 0;
    const day = parseLocalDate(date);
    return {
      value: durationMs,
      label: formatDate(day, 'weekdayNarrow'),
      summary: `${formatDate(day, 'weekday')}: ${formatTotalTime(durationMs)}`,
      isCurrent: date === formatLocalDate(now),
    };
  });

  return (
    <QueryContent query={query}>
      {dailyTotals => (
        <Panel style={styles.root}>
          <Text variant="sectionLabel" color="secondaryText" role="heading">
            {t('thisWeek')}
          </Text>
          <TotalsRow totals={sumTotals(dailyTotals)} filter={filter} />
          <BlockColumns columns={columns} blockCount={5} />
        </Panel>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ root: { gap: spacing.md, marginVertical: spacing.sm } });
