import type { UseQueryResult } from '@tanstack/react-query';
import { lightFormat } from 'date-fns/lightFormat';
import { usePagedStoreQuery, useStoreQuery, type PagedQueryResult } from '../../../shared/storage';
import {
  findEntry,
  listEntries,
  listMonthEntries,
  type EntrySummary,
  type JournalEntry,
} from './journalRepository';

export const JOURNAL_RESOURCE = 'journal';

export interface JournalDay {
  date: string;
  /** Null while nothing is written for `date`. */
  entry: JournalEntry | null;
}

export function useEntries(searchText: string): PagedQueryResult<EntrySummary> {
  return usePagedStoreQuery([JOURNAL_RESOURCE, 'list', searchText], ({ database }, range) =>
    listEntries(database, searchText, range),
  );
}

export function useMonthEntries(month: Date): UseQueryResult<EntrySummary[]> {
  const monthKey = lightFormat(month, 'yyyy-MM');
  return useStoreQuery([JOURNAL_RESOURCE, 'month', monthKey], ({ database }) =>
    listMonthEntries(database, monthKey),
  );
}

export function useJournalDay(date: string): UseQueryResult<JournalDay> {
  return useStoreQuery([JOURNAL_RESOURCE, 'day', date], async ({ database }) => ({
    date,
    entry: await findEntry(database, date),
  }));
}
