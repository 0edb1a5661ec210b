import type { UseQueryResult } from '@tanstack/react-query';
import { usePagedStoreQuery, useStoreQuery, type PagedQueryResult } from '../../../shared/storage';
import type { Note, NoteSummary } from './note';
import { findNote, listNotes } from './noteRepository';

export const NOTES_RESOURCE = 'notes';

export function useNotes(searchText: string): PagedQueryResult<NoteSummary> {
  return usePagedStoreQuery([NOTES_RESOURCE, 'list', searchText], ({ database }, range) =>
    listNotes(database, searchText, range),
  );
}

export function useNote(id: string): UseQueryResult<Note | null> {
  return useStoreQuery([NOTES_RESOURCE, 'note', id], ({ database }) => findNote(database, id));
}
