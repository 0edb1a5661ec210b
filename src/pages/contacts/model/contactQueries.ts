import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import {
  usePagedStoreQuery,
  useStoreMutation,
  useStoreQuery,
  type PagedQueryResult,
} from '../../../shared/storage';
import { CONTACTS_RESOURCE, type Contact, type ContactSummary } from './contact';
import { deleteContact, findContact, listContactSummaries, saveContact } from './contactRepository';

export function useContactSummaries(searchText: string): PagedQueryResult<ContactSummary> {
  return usePagedStoreQuery([CONTACTS_RESOURCE, 'list', searchText], ({ database }, range) =>
    listContactSummaries(database, searchText, range),
  );
}

export function useContact(id: string): UseQueryResult<Contact | null> {
  return useStoreQuery([CONTACTS_RESOURCE, 'contact', id], ({ database }) =>
    findContact(database, id),
  );
}

export function useSaveContact(): UseMutationResult<void, Error, Contact> {
  return useStoreMutation([CONTACTS_RESOURCE], ({ database }, contact) =>
    saveContact(database, contact),
  );
}

export function useDeleteContact(onSuccess: () => void): UseMutationResult<void, Error, string> {
  return useStoreMutation([CONTACTS_RESOURCE], ({ database }, id) => deleteContact(database, id), {
    onSuccess,
  });
}
