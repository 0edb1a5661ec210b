import { isSameYear } from 'date-fns/isSameYear';
import upperFirst from 'lodash-es/upperFirst';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormatter, useTranslate } from '../../../shared/i18n';
import { parseLocalDate } from '../../../shared/lib';
import { useToday } from '../../../shared/services';
import { sizes, spacing } from '../../../shared/theme';
import { Icon, Sheet, Text, Touchable } from '../../../shared/ui';
import { journalLocales } from '../locales';
import { EntryCalendar } from './EntryCalendar';

interface DateButtonProps {
  date: string;
  /** Called only with a different date. */
  onChange: (date: string) => void;
}

/** The entry's date. It opens a calendar that shows which days are occupied. */
export function DateButton({ date, onChange }: DateButtonProps): ReactNode {
  const t = useTranslate(journalLocales);
  const { formatDate } = useFormatter();
  const day = parseLocalDate(date);
  const isThisYear = isSameYear(day, parseLocalDate(useToday()));
  const [sheetMonth, setSheetMonth] = useState<Date | null>(null);

  function selectDate(selectedDate: string): void {
    setSheetMonth(null);
    if (selectedDate !== date) onChange(selectedDate);
  }

  return (
    <>
      <Touchable
        label={t('changeDateFrom', { date: formatDate(day, 'full') })}
        onPress={() => setSheetMonth(day)}
        style={styles.root}
      >
        <Text variant="subheading" style={styles.label}>
          {upperFirst(formatDate(day, isThisYear ? 'weekdayDayMonth' : 'full'))}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {sheetMonth && (
        <Sheet title={t('changeDate')} onClose={() => setSheetMonth(null)}>
          <EntryCalendar
            month={sheetMonth}
            outlinedDate={date}
            hasFixedHeight
            onChangeMonth={setSheetMonth}
            onSelectDate={selectDate}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  root: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
  label: { flexShrink: 1 },
});
