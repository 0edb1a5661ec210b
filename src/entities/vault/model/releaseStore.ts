import type { QueryClient } from '@tanstack/react-query';
import type { FileSystem } from '../../../shared/services';
import { deleteStoreTemporaryFiles, type EncryptedStore } from '../../../shared/storage';

/** Resolves once no write, import, picker or share sheet is pending. */
function waitForMutations(queryClient: QueryClient): Promise<void> {
  return new Promise(resolve => {
    const unsubscribe = queryClient.getMutationCache().subscribe(resolveIfIdle);
    function resolveIfIdle(): void {
      if (queryClient.isMutating() > 0) return;
      unsubscribe();
      resolve();
    }
    // An editor starts its last save while it unmounts, which can be later in the current task.
    setTimeout(resolveIfIdle, 0);
  });
}

/**
 * Lets pending writes finish, then releases `store` and deletes the cached queries and readable
 * copies of each of `storeIds`.
 */
export async function releaseStore(
  fileSystem: FileSystem,
  queryClient: QueryClient,
  store: EncryptedStore,
  storeIds: string[],
): Promise<void> {
  await waitForMutations(queryClient);
  for (const storeId of storeIds) {
    queryClient.removeQueries({ queryKey: [storeId], type: 'inactive' });
  }
  // No screen is left to report a failure on. The next launch deletes whatever remains.
  await Promise.allSettled([
    store.release(),
    fileSystem.deleteLibraryCopies(),
    ...storeIds.map(storeId => deleteStoreTemporaryFiles(fileSystem, storeId)),
  ]);
}
