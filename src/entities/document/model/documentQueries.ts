import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  usePagedStoreQuery,
  useStoreMutation,
  useStoreQuery,
  type PagedQueryResult,
} from '../../../shared/storage';
import type { DocumentCollection, StoredDocument } from './document';
import {
  deleteDocuments,
  findDocument,
  getCollectionTotals,
  listDocuments,
  renameDocument,
  savePdfPosition,
  type CollectionTotals,
  type DocumentFilter,
  type PdfPosition,
} from './documentRepository';

export const DOCUMENTS_RESOURCE = 'documents';

export function useDocuments(filter: DocumentFilter): PagedQueryResult<StoredDocument> {
  return usePagedStoreQuery([DOCUMENTS_RESOURCE, filter], ({ database }, range) =>
    listDocuments(database, filter, range),
  );
}

export function useCollectionTotals(
  collection: DocumentCollection,
): UseQueryResult<CollectionTotals> {
  return useStoreQuery([DOCUMENTS_RESOURCE, 'totals', collection], ({ database }) =>
    getCollectionTotals(database, collection),
  );
}

export function useDocument(id: string): UseQueryResult<StoredDocument | null> {
  return useStoreQuery([DOCUMENTS_RESOURCE, id], ({ database }) => findDocument(database, id));
}

export function useRenameDocument(): UseMutationResult<void, Error, { id: string; name: string }> {
  return useStoreMutation([DOCUMENTS_RESOURCE], ({ database }, { id, name }) =>
    renameDocument(database, id, name),
  );
}

export function useSavePdfPosition(): UseMutationResult<void, Error, PdfPosition> {
  return useStoreMutation([DOCUMENTS_RESOURCE], ({ database }, position) =>
    savePdfPosition(database, position),
  );
}

export function useDeleteDocuments(
  onDeleted: () => void,
): UseMutationResult<void, Error, string[]> {
  return useStoreMutation(
    [DOCUMENTS_RESOURCE],
    ({ database }, ids) => deleteDocuments(database, ids),
    { onSuccess: onDeleted },
  );
}
