import type { UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../../shared/services';
import {
  usePagedStoreQuery,
  useStoreMutation,
  type PagedQueryResult,
} from '../../../shared/storage';
import {
  addHistoryEntry,
  clearHistory,
  listHistory,
  type Calculation,
  type HistoryEntry,
} from './historyRepository';

const HISTORY_RESOURCE = 'calculations';

export function useHistory(): PagedQueryResult<HistoryEntry> {
  return usePagedStoreQuery([HISTORY_RESOURCE], ({ database }, range) =>
    listHistory(database, range),
  );
}

export function useAddHistoryEntry(): UseMutationResult<void, Error, Calculation> {
  const { clock } = useServices();
  return useStoreMutation([HISTORY_RESOURCE], ({ database }, calculation) =>
    addHistoryEntry(database, calculation, clock.getTime()),
  );
}

export function useClearHistory(): UseMutationResult<void, Error, void> {
  return useStoreMutation([HISTORY_RESOURCE], ({ database }) => clearHistory(database));
}
