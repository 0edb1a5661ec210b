import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { DOCUMENTS_RESOURCE } from '../../../entities/document';
import type { SqlExecutor } from '../../../shared/database';
import { useStoreMutation, useStoreQuery } from '../../../shared/storage';
import type { Scan } from './scan';
import { findDraft } from './scanRepository';

// Deleting a document also deletes a draft that edits it, so the two share one resource.
export const DRAFT_RESOURCE = DOCUMENTS_RESOURCE;

/** Mutations with this scope run one at a time, so pages keep the order in which they were taken. */
export const DRAFT_SCOPE = { id: 'scanDraft' };

export function useDraft(): UseQueryResult<Scan | null> {
  return useStoreQuery([DRAFT_RESOURCE, 'scanDraft'], ({ database }) => findDraft(database));
}

type DraftChange<Result> = (transaction: SqlExecutor) => Promise<Result>;

/** Applies a repository function to the draft, after any photos that are still being added. */
export function useChangeDraft<Result = void>(): UseMutationResult<
  Result,
  Error,
  DraftChange<Result>
> {
  return useStoreMutation(
    [DRAFT_RESOURCE],
    ({ database }, change) => database.runTransaction(change),
    { scope: DRAFT_SCOPE },
  );
}
