import { createRequiredContext } from '../lib';
import type { AppStorage } from './appStorage';
import type { DataStore } from './dataStore';

export const [AppStorageContext, useAppStorage] =
  createRequiredContext<AppStorage>('AppStorageContext');

/** The store that queries and mutations use: the main store, unless a provider overrides it. */
export const [DataStoreContext, useDataStore] =
  createRequiredContext<DataStore>('DataStoreContext');
