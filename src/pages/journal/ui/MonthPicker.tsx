import { isSameMonth } from 'date-fns/isSameMonth';
import range from 'lodash-es/range';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../shared/i18n';
import { spacing } from '../../../shared/theme';
import { Chip, DateNavigator } from '../../../shared/ui';

const MONTHS_PER_YEAR = 12;

interface MonthPickerProps {
  selectedMonth: Date;
  onSelect: (month: Date) => void;
}

export function MonthPicker({ selectedMonth, onSelect }: MonthPickerProps): ReactNode {
  const { formatDate } = useFormatter();
  const [year, setYear] = useState(selectedMonth.getFullYear());
  const months = range(MONTHS_PER_YEAR).map(monthIndex => new Date(year, monthIndex, 1, 12));
  return (
    <View>
      <DateNavigator unit="year" title={String(year)} onStep={offset => setYear(year + offset)} />
      <View role="radiogroup" style={styles.grid}>
        {months.map(month => (
          <View key={month.getMonth()} style={styles.cell}>
            <Chip
              role="radio"
              label={formatDate(month, 'monthShort')}
              accessibilityLabel={formatDate(month, 'monthYear')}
              isSelected={isSameMonth(month, selectedMonth)}
              onPress={() => onSelect(month)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '30%' },
});
