import noop from 'lodash-es/noop';
import { useEffect } from 'react';
import type { Database } from '../database';
import type { DataStore } from './dataStore';
import { useDataStore } from './storageContext';
import { useStoreMutation } from './storeQueries';

/**
 * Runs `writeData` on the current store's `writeBehindDatabase` when the component unmounts, which
 * a lock does without asking. Does nothing in a store that has none.
 */
export function useWriteBehindOnUnmount(
  resourceNames: string[],
  writeData: (store: DataStore) => Promise<void>,
): void {
  const { writeBehindDatabase } = useDataStore();
  const { mutate } = useStoreMutation(
    resourceNames,
    (store, database: Database) => writeData({ ...store, database }),
    // A toast on the lock screen would show that a store was in use.
    { onError: noop },
  );
  useEffect(
    () => () => {
      if (writeBehindDatabase) mutate(writeBehindDatabase);
    },
    [mutate, writeBehindDatabase],
  );
}
