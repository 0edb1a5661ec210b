import { addMonths } from 'date-fns/addMonths';
import { isSameYear } from 'date-fns/isSameYear';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { addCalendarDays, formatLocalDate, parseLocalDate } from '../../../shared/lib';
import { createStyleHook, radii, sizes } from '../../../shared/theme';
import {
  Button,
  DateNavigator,
  MonthGrid,
  Sheet,
  Text,
  Touchable,
  WeekdayHeader,
} from '../../../shared/ui';
import { sunLocales } from '../locales';

// Any larger, and the numbers of a week run together.
const MAX_DAY_FONT_SCALE = 1.5;

interface DaySelectorProps {
  date: string;
  today: string;
  onChange: (date: string) => void;
}

function DayPicker({ date, today, onChange }: DaySelectorProps): ReactNode {
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const [month, setMonth] = useState(() => parseLocalDate(date));

  function renderDay(day: Date): ReactNode {
    const cellDate = formatLocalDate(day);
    const isSelected = cellDate === date;
    return (
      <Touchable
        label={formatDate(day, 'full')}
        aria-selected={isSelected}
        onPress={() => onChange(cellDate)}
        style={[styles.day, cellDate === today && styles.today, isSelected && styles.selectedDay]}
      >
        <Text color={isSelected ? 'background' : 'text'} maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}>
          {day.getDate()}
        </Text>
      </Touchable>
    );
  }

  return (
    <View>
      <DateNavigator
        unit="month"
        title={formatDate(month, 'monthYear')}
        onStep={offset => setMonth(addMonths(month, offset))}
      />
      <WeekdayHeader />
      <MonthGrid hasFixedHeight month={month} renderDay={renderDay} />
    </View>
  );
}

/** Steps through the days. Its title opens a calendar. */
export function DaySelector({ date, today, onChange }: DaySelectorProps): ReactNode {
  const t = useTranslate(sunLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatDate } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const day = parseLocalDate(date);
  const dateStyle = isSameYear(day, parseLocalDate(today)) ? 'weekdayDayMonth' : 'dayMonthYear';

  function selectDate(newDate: string): void {
    setIsSheetOpen(false);
    onChange(newDate);
  }

  return (
    <>
      <DateNavigator
        unit="day"
        title={
          date === today
            ? t('todayDate', { date: formatDate(day, 'dayMonth') })
            : formatDate(day, dateStyle)
        }
        onStep={offset => onChange(addCalendarDays(date, offset))}
        onTitlePress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('chooseDay')} onClose={() => setIsSheetOpen(false)}>
          <DayPicker date={date} today={today} onChange={selectDate} />
          <Button variant="secondary" label={tCommon('today')} onPress={() => selectDate(today)} />
        </Sheet>
      )}
    </>
  );
}

const useStyles = createStyleHook(colors => ({
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.strongFill },
  selectedDay: { backgroundColor: colors.text },
}));
