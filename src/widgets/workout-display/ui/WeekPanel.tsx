import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sumTotals } from '../../../entities/workout';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { parseLocalDate } from '../../../shared/lib';
import { spacing } from '../../../shared/theme';
import { Panel, QueryContent, Text } from '../../../shared/ui';
import { displayLocales } from '../locales';
import { BlockColumns } from './BlockColumns';
import { TotalsRow } from './TotalsRow';
import type { WeekTotals } from './useWeekTotals';
import { useWorkoutFormatter } from './useWorkoutFormatter';

const MIN_BLOCK_DURATION_MS = 4 * millisecondsInMinute;

export function WeekPanel({ filter, dates, currentDate, query }: WeekTotals): ReactNode {
  const t = useTranslate(displayLocales);
  const { formatDate } = useFormatter();
  const { formatTotalTime } = useWorkoutFormatter();

  const columns = dates.map(date => {
    const durationMs = query.data?.find(totals => totals.date === date)?.durationMs ?? 0;
    const day = parseLocalDate(date);
    return {
      value: durationMs,
      label: formatDate(day, 'weekdayNarrow'),
      summary: `${formatDate(day, 'weekday')}: ${formatTotalTime(durationMs)}`,
      isCurrent: date === currentDate,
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
          <BlockColumns columns={columns} blockCount={5} minBlockValue={MIN_BLOCK_DURATION_MS} />
        </Panel>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({ root: { gap: spacing.md, marginVertical: spacing.sm } });
