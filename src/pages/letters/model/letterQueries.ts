import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import type { SqlExecutor } from '../../../shared/database';
import {
  usePagedStoreQuery,
  useStoreMutation,
  useStoreQuery,
  type PagedQueryResult,
} from '../../../shared/storage';
import { listCorrespondents } from './correspondentRepository';
import {
  LETTERS_RESOURCE,
  type Card,
  type Correspondent,
  type Letter,
  type LetterDirection,
} from './letter';
import { findLetter, listLetters } from './letterRepository';
import { useLettersContext } from './lettersContext';
import { loadMyCard } from './myCard';

/** Keeps the secret key out of the query cache. */
export function useMyCard(): UseQueryResult<Card> {
  const context = useLettersContext();
  return useStoreQuery([LETTERS_RESOURCE, 'myCard'], async () => {
    const { label, publicKey } = await loadMyCard(context);
    return { label, publicKey };
  });
}

export function useCorrespondents(): UseQueryResult<Correspondent[]> {
  return useStoreQuery([LETTERS_RESOURCE, 'correspondents'], ({ database }) =>
    listCorrespondents(database),
  );
}

export function useLetters(direction: LetterDirection): PagedQueryResult<Letter> {
  return usePagedStoreQuery([LETTERS_RESOURCE, 'list', direction], ({ database }, range) =>
    listLetters(database, direction, range),
  );
}

export function useLetter(id: string): UseQueryResult<Letter | null> {
  return useStoreQuery([LETTERS_RESOURCE, 'letter', id], ({ database }) =>
    findLetter(database, id),
  );
}

type LettersChange = (transaction: SqlExecutor) => Promise<void>;

/** Runs repository functions in one transaction. */
export function useChangeLetters(
  onSuccess?: () => void,
): UseMutationResult<void, Error, LettersChange> {
  return useStoreMutation(
    [LETTERS_RESOURCE],
    ({ database }, applyChange) => database.runTransaction(applyChange),
    { onSuccess },
  );
}
