import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslate } from '../../../shared/i18n';
import { parseLocalDate } from '../../../shared/lib';
import type { ScreenProps } from '../../../shared/navigation';
import { useToday } from '../../../shared/services';
import { GroupHeader, QueryContent, Screen, Text } from '../../../shared/ui';
import { journalLocales } from '../locales';
import { useMonthEntries } from '../model/journalQueries';
import { EntryCalendar } from './EntryCalendar';
import { EntryRow } from './EntryRow';

export default function CalendarScreen({ navigation }: ScreenProps<'JournalCalendar'>): ReactNode {
  const t = useTranslate(journalLocales);
  const today = useToday();
  const [month, setMonth] = useState(() => parseLocalDate(today));
  const monthEntries = useMonthEntries(month);
  const openDay = (date: string): void => navigation.navigate('JournalEntry', { date });
  return (
    <Screen title={t('calendar')}>
      <EntryCalendar
        month={month}
        outlinedDate={today}
        onChangeMonth={setMonth}
        onSelectDate={openDay}
      />
      <QueryContent query={monthEntries}>
        {entries =>
          entries.length === 0 ? (
            <Text variant="small" color="secondaryText" align="center">
              {t('emptyMonth')}
            </Text>
          ) : (
            <View>
              <GroupHeader title={t('entryCount', { count: entries.length })} />
              {entries.map(entry => (
                <EntryRow key={entry.date} entry={entry} onOpen={openDay} />
              ))}
            </View>
          )
        }
      </QueryContent>
    </Screen>
  );
}
