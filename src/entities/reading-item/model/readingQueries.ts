import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useAutosave, useServices } from '../../../shared/services';
import {
  usePagedStoreQuery,
  useStoreMutation,
  useStoreQuery,
  type PagedQueryResult,
} from '../../../shared/storage';
import { addBookmark, deleteBookmark, listBookmarks } from './bookmarkRepository';
import { findOutline } from './outlineRepository';
import type { Bookmark, ReadingItem, ReadingOutline, ReadingPosition } from './readingItem';
import {
  countReadingItems,
  deleteReadingItem,
  findReadingItem,
  listReadingItems,
  renameReadingItem,
  saveReadingPosition,
  type ReadingFilter,
} from './readingItemRepository';

export const READING_ITEMS_RESOURCE = 'readingItems';
const BOOKMARKS_RESOURCE = 'readingBookmarks';

export function useReadingItems(filter: ReadingFilter): PagedQueryResult<ReadingItem> {
  return usePagedStoreQuery([READING_ITEMS_RESOURCE, filter], ({ database }, range) =>
    listReadingItems(database, filter, range),
  );
}

export function useReadingItemCount(filter: ReadingFilter): UseQueryResult<number> {
  return useStoreQuery([READING_ITEMS_RESOURCE, 'count', filter], ({ database }) =>
    countReadingItems(database, filter),
  );
}

export function useReadingOutline(itemId: string): UseQueryResult<ReadingOutline | null> {
  return useStoreQuery(['readingOutline', itemId], ({ database }) => findOutline(database, itemId));
}

export function useReadingItem(id: string): UseQueryResult<ReadingItem | null> {
  return useStoreQuery([READING_ITEMS_RESOURCE, id], ({ database }) =>
    findReadingItem(database, id),
  );
}

export function useRenameReadingItem(): UseMutationResult<
  void,
  Error,
  Pick<ReadingItem, 'id' | 'title'>
> {
  return useStoreMutation([READING_ITEMS_RESOURCE], ({ database }, { id, title }) =>
    renameReadingItem(database, id, title),
  );
}

export function useDeleteReadingItem(): UseMutationResult<void, Error, string> {
  return useStoreMutation([READING_ITEMS_RESOURCE], ({ database }, id) =>
    deleteReadingItem(database, id),
  );
}

/** Returns a function to call on each change of position. */
export function useSaveReadingPosition(itemId: string): (position: ReadingPosition) => void {
  const { clock } = useServices();
  const { mutate } = useStoreMutation(
    [READING_ITEMS_RESOURCE],
    ({ database }, position: ReadingPosition) =>
      saveReadingPosition(database, itemId, position, clock.getTime()),
  );
  return useAutosave<ReadingPosition>(mutate);
}

interface Bookmarks {
  query: UseQueryResult<Bookmark[]>;
  addBookmark: (bookmark: Omit<Bookmark, 'id'>) => void;
  deleteBookmark: (id: string) => void;
}

export function useBookmarks(itemId: string): Bookmarks {
  const query = useStoreQuery([BOOKMARKS_RESOURCE, itemId], ({ database }) =>
    listBookmarks(database, itemId),
  );
  const addition = useStoreMutation(
    [BOOKMARKS_RESOURCE],
    ({ database }, bookmark: Omit<Bookmark, 'id'>) => addBookmark(database, itemId, bookmark),
  );
  const deletion = useStoreMutation([BOOKMARKS_RESOURCE], ({ database }, id: string) =>
    deleteBookmark(database, id),
  );
  return { query, addBookmark: addition.mutate, deleteBookmark: deletion.mutate };
}
