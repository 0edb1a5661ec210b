import { createRequiredContext } from '../lib';
import type { AppStorage } from './appStorage';
import type { DataStore } from './dataStore';

export const [AppStorageContext, useAppStorage] =
  createRequiredContext<AppStorage>('AppStorageContext');

/** The store that queries and mutations use: the main store, unless a provider overrides it. */
export const [DataStoreContext, useDataStore] =
  createRequiredContext<DataStore>('DataStoreContext');

/** Remounts the whole app on another generation, which must already be the active one. */
export const [ReplaceStorageContext, useReplaceStorage] =
  createRequiredContext<(storage: AppStorage) => void>('ReplaceStorageContext');
