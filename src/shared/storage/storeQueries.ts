import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryFunctionContext,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationOptions,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { RowRange } from '../database';
import type { DataStore } from './dataStore';
import { deleteObsoleteMedia } from './mediaCleanup';
import { useDataStore } from './storageContext';

const PAGE_ROW_COUNT = 60;

/** Loads from the current store. The first element of `queryKey` names the resource. */
export function useStoreQuery<Data>(
  queryKey: QueryKey,
  loadData: (store: DataStore, context: QueryFunctionContext) => Promise<Data>,
  options?: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Data> {
  const store = useDataStore();
  return useQuery({
    ...options,
    queryKey: [store.id, ...queryKey],
    queryFn: context => loadData(store, context),
  });
}

export type PagedQueryResult<Row> = UseInfiniteQueryResult<Row[]>;

/**
 * Returns true if the list has no rows at all, as opposed to no matches. It is also true while the
 * first page loads, so that an empty list never shows its controls and then removes them.
 */
export function isListEmpty(query: PagedQueryResult<unknown>, isFiltered: boolean): boolean {
  return !isFiltered && !query.data?.length && !query.isPlaceholderData;
}

function flattenPages<Row>(data: InfiniteData<Row[]>): Row[] {
  return data.pages.flat();
}

/** Loads a long list one range at a time, so that opening it costs the same at any length. */
export function usePagedStoreQuery<Row>(
  queryKey: QueryKey,
  loadRows: (store: DataStore, range: RowRange) => Promise<Row[]>,
): PagedQueryResult<Row> {
  const store = useDataStore();
  return useInfiniteQuery({
    queryKey: [store.id, ...queryKey],
    queryFn: ({ pageParam }) => loadRows(store, { offset: pageParam, limit: PAGE_ROW_COUNT }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < PAGE_ROW_COUNT ? null : lastOffset + PAGE_ROW_COUNT,
    select: flattenPages<Row>,
    placeholderData: keepPreviousData,
  });
}

/**
 * Writes to the current store, then reloads the queries of `resourceNames` and deletes obsolete
 * files. A failure shows a toast, unless `options.onError` handles it.
 */
export function useStoreMutation<Input = void, Result = void>(
  resourceNames: string[],
  writeData: (store: DataStore, input: Input) => Promise<Result>,
  options?: Pick<UseMutationOptions<Result, Error, Input>, 'onSuccess' | 'onError' | 'scope'>,
): UseMutationResult<Result, Error, Input> {
  const store = useDataStore();
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: input => writeData(store, input),
    onSettled: () =>
      // A failed clean-up must not fail the committed write; its paths stay queued.
      Promise.allSettled([
        ...resourceNames.map(name => queryClient.invalidateQueries({ queryKey: [store.id, name] })),
        deleteObsoleteMedia(store),
      ]),
  });
}
