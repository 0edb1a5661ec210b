import { millisecondsInMinute } from 'date-fns/constants';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { setDate } from 'date-fns/setDate';
import range from 'lodash-es/range';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { DailyTotals } from '../../../../entities/workout';
import { useFormatter } from '../../../../shared/i18n';
import { formatLocalDate } from '../../../../shared/lib';
import { spacing, useColors } from '../../../../shared/theme';
import { Text, type ColorName } from '../../../../shared/ui';

const MAX_DAY_COUNT = 31;
const COLUMN_WIDTH = 11;
const ROW_HEIGHT = 19;
const CELL_OUTLINE = 'h9v16h-9z';

const LEVELS: { minDurationMs: number; color: ColorName }[] = [
  { minDurationMs: 60 * millisecondsInMinute, color: 'text' },
  { minDurationMs: 30 * millisecondsInMinute, color: 'secondaryText' },
  { minDurationMs: 0, color: 'decoration' },
];

function getDayColor(durationMs: number | undefined): ColorName {
  if (durationMs === undefined) return 'fill';
  return LEVELS.find(level => durationMs >= level.minDurationMs)?.color ?? 'fill';
}

/** Returns one path for each colour, since 365 separate shapes are slow to mount. */
function buildPaths(months: Date[], days: DailyTotals[]): Map<ColorName, string> {
  const durationsByDate = new Map(days.map(({ date, durationMs }) => [date, durationMs]));
  const paths = new Map<ColorName, string>();
  months.forEach((month, rowIndex) => {
    for (const dayIndex of range(getDaysInMonth(month))) {
      const color = getDayColor(durationsByDate.get(formatLocalDate(setDate(month, dayIndex + 1))));
      const cell = `M${dayIndex * COLUMN_WIDTH + 2} ${rowIndex * ROW_HEIGHT + 1}${CELL_OUTLINE}`;
      paths.set(color, (paths.get(color) ?? '') + cell);
    }
  });
  return paths;
}

interface ActiveDayGridProps {
  months: Date[];
  days: DailyTotals[];
  summary: string;
}

/** One row for each month and one cell for each day, stronger the longer the user trained. */
export function ActiveDayGrid({ months, days, summary }: ActiveDayGridProps): ReactNode {
  const colors = useColors();
  const { formatDate } = useFormatter();
  const height = months.length * ROW_HEIGHT;
  return (
    <View accessible role="img" aria-label={summary} style={styles.root}>
      <View>
        {months.map(month => (
          <Text
            key={month.getMonth()}
            variant="metadata"
            color="secondaryText"
            allowFontScaling={false}
            style={styles.label}
          >
            {formatDate(month, 'monthNarrow')}
          </Text>
        ))}
      </View>
      <View style={styles.grid}>
        <Svg
          width="100%"
          height={height}
          viewBox={`0 0 ${MAX_DAY_COUNT * COLUMN_WIDTH} ${height}`}
          preserveAspectRatio="none"
        >
          {[...buildPaths(months, days)].map(([color, pathData]) => (
            <Path key={color} d={pathData} fill={colors[color]} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flexDirection: 'row', gap: spacing.md },
  label: { lineHeight: ROW_HEIGHT },
  grid: { flex: 1 },
});
