import { addMonths } from 'date-fns/addMonths';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../../shared/i18n';
import { formatLocalDate } from '../../../shared/lib';
import { useToday } from '../../../shared/services';
import { DateNavigator, MonthGrid, WeekdayHeader } from '../../../shared/ui';
import { useMonthEntries } from '../model/journalQueries';
import { CalendarDay } from './CalendarDay';
import { MonthPicker } from './MonthPicker';

interface EntryCalendarProps {
  month: Date;
  outlinedDate: string;
  hasFixedHeight?: boolean;
  onChangeMonth: (month: Date) => void;
  onSelectDate: (date: string) => void;
}

/** A month in which days with an entry are filled. Its title opens a choice of month and year. */
export function EntryCalendar({
  month,
  outlinedDate,
  hasFixedHeight,
  onChangeMonth,
  onSelectDate,
}: EntryCalendarProps): ReactNode {
  const { formatDate } = useFormatter();
  const today = useToday();
  const { data: entries } = useMonthEntries(month);
  const [isPickingMonth, setIsPickingMonth] = useState(false);

  function selectMonth(selectedMonth: Date): void {
    setIsPickingMonth(false);
    onChangeMonth(selectedMonth);
  }

  function renderDay(day: Date): ReactNode {
    const date = formatLocalDate(day);
    return (
      <CalendarDay
        day={day}
        entry={entries?.find(entry => entry.date === date)}
        isOutlined={date === outlinedDate}
        isFuture={date > today}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  if (isPickingMonth) return <MonthPicker selectedMonth={month} onSelect={selectMonth} />;
  return (
    <View>
      <DateNavigator
        unit="month"
        title={formatDate(month, 'monthYear')}
        onStep={offset => onChangeMonth(addMonths(month, offset))}
        onTitlePress={() => setIsPickingMonth(true)}
      />
      <WeekdayHeader />
      <MonthGrid month={month} renderDay={renderDay} hasFixedHeight={hasFixedHeight} />
    </View>
  );
}
