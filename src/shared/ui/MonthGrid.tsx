import range from 'lodash-es/range';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../i18n';
import { DAYS_PER_WEEK, getFirstWeekday, listMonthWeeks } from '../lib';
import { useServices } from '../services';
import { sizes, spacing } from '../theme';
import { Text } from './Text';

// 1 January of this year is a Sunday.
const REFERENCE_YEAR = 2023;
const MAX_WEEK_COUNT = 6;

export function useFirstWeekday(): number {
  const { region } = useServices();
  return useMemo(() => getFirstWeekday(region.getSettings().countryCode), [region]);
}

/** The weekday initials over one or more `MonthGrid`s. */
export function WeekdayHeader(): ReactNode {
  const { formatDate } = useFormatter();
  const firstWeekday = useFirstWeekday();
  return (
    <View aria-hidden style={[styles.grid, styles.week, styles.header]}>
      {range(firstWeekday, firstWeekday + DAYS_PER_WEEK).map(weekday => (
        <Text
          key={weekday}
          variant="metadata"
          color="secondaryText"
          align="center"
          style={styles.cell}
        >
          {formatDate(new Date(REFERENCE_YEAR, 0, 1 + weekday, 12), 'weekdayNarrow')}
        </Text>
      ))}
    </View>
  );
}

interface MonthGridProps {
  /** Any instant in the month. */
  month: Date;
  /** `day` is at local noon. The result is stretched to its cell's width, and sets its height. */
  renderDay: (day: Date) => ReactNode;
  /** Always takes the height of six weeks, so that a sheet's controls stay still between months. */
  hasFixedHeight?: boolean;
}

/** The days of one month, in weeks that start on the region's first weekday. */
export function MonthGrid({ month, renderDay, hasFixedHeight = false }: MonthGridProps): ReactNode {
  const weeks = listMonthWeeks(month, useFirstWeekday());
  const spacerWeekCount = hasFixedHeight ? MAX_WEEK_COUNT - weeks.length : 0;
  return (
    <View style={styles.grid}>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map((day, dayIndex) => (
            <View key={dayIndex} style={styles.cell}>
              {day && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
      {range(spacerWeekCount).map(index => (
        <View key={index} aria-hidden pointerEvents="none" style={styles.spacerWeek}>
          {renderDay(month)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the grid extends into the gutter, so that each day is a full touch target.
  grid: { alignSelf: 'center', width: '100%', minWidth: DAYS_PER_WEEK * sizes.touchTarget },
  header: { paddingVertical: spacing.xs },
  week: { flexDirection: 'row' },
  cell: { flex: 1 },
  // An invisible day gives the row its height at any text size.
  spacerWeek: { opacity: 0 },
});
