import { clear, createStore } from 'idb-keyval';

export const fileStore = createStore('files', 'entries');
export const keychainStore = createStore('keychain', 'items');

/** Deletes what uninstalling the app deletes. */
export async function clearBrowserStores(): Promise<void> {
  await Promise.all([clear(fileStore), clear(keychainStore)]);
}
