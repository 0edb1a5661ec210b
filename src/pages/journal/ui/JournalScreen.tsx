import { isSameYear } from 'date-fns/isSameYear';
import { useCallback, useState, type ReactNode } from 'react';
import { commonLocales, useFormatter, useTranslate } from '../../../shared/i18n';
import { parseLocalDate } from '../../../shared/lib';
import type { ScreenProps } from '../../../shared/navigation';
import { useToday } from '../../../shared/services';
import { isListEmpty } from '../../../shared/storage';
import {
  EmptyState,
  IconButton,
  NoResultsState,
  PagedList,
  Screen,
  SearchField,
  useBackHandler,
} from '../../../shared/ui';
import { journalLocales } from '../locales';
import { useEntries } from '../model/journalQueries';
import { EntryRow } from './EntryRow';
import { TodayPanel } from './TodayPanel';

export default function JournalScreen({ navigation }: ScreenProps<'Journal'>): ReactNode {
  const t = useTranslate(journalLocales);
  const tCommon = useTranslate(commonLocales);
  const { formatDate } = useFormatter();
  const today = useToday();
  const [isSearching, setIsSearching] = useState(false);
  const [searchText, setSearchText] = useState('');
  const entries = useEntries(searchText);
  const hasNoEntries = isListEmpty(entries, searchText !== '');
  const openDay = useCallback(
    (date: string) => navigation.navigate('JournalEntry', { date }),
    [navigation],
  );
  const openToday = (): void => openDay(today);

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    setSearchText('');
  }
  useBackHandler(isSearching, toggleSearch);

  function formatMonth(day: Date): string {
    return formatDate(day, isSameYear(day, parseLocalDate(today)) ? 'month' : 'monthYear');
  }

  return (
    <Screen
      title={t('title')}
      layout="fullBleed"
      actions={
        <>
          {(isSearching || !hasNoEntries) && (
            <IconButton
              icon="search"
              label={isSearching ? t('closeSearch') : tCommon('search')}
              isSelected={isSearching}
              onPress={toggleSearch}
            />
          )}
          <IconButton
            icon="calendar"
            label={t('calendar')}
            onPress={() => navigation.navigate('JournalCalendar')}
          />
        </>
      }
      subheader={
        isSearching && (
          <SearchField
            autoFocus
            label={t('searchJournal')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )
      }
      floatingAction={
        !hasNoEntries &&
        !isSearching && (
          <IconButton
            variant="floating"
            icon="pencil"
            label={t('writeToday')}
            onPress={openToday}
          />
        )
      }
    >
      <PagedList
        query={entries}
        getKey={entry => entry.date}
        getGroupTitle={entry => formatMonth(parseLocalDate(entry.date))}
        renderItem={entry => <EntryRow entry={entry} searchText={searchText} onOpen={openDay} />}
        ListHeaderComponent={isSearching ? null : <TodayPanel today={today} onOpen={openToday} />}
        emptyState={
          hasNoEntries ? (
            <EmptyState icon="content-files-quill-ink" message={t('empty')} onAdd={openToday} />
          ) : (
            <NoResultsState query={searchText} />
          )
        }
      />
    </Screen>
  );
}
