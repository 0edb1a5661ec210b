import { generateId } from '../lib';
import type { FileSystem } from '../services';

function getTemporaryRoot(fileSystem: FileSystem, storeId: string): string {
  return `${fileSystem.cacheDirectory}/${storeId}`;
}

/** Like `createTemporaryDirectory`, for readable copies that a lock of the store must delete. */
export async function createStoreTemporaryDirectory(
  fileSystem: FileSystem,
  storeId: string,
): Promise<string> {
  const path = `${getTemporaryRoot(fileSystem, storeId)}/${generateId()}`;
  await fileSystem.createDirectory(path);
  return path;
}

export function deleteStoreTemporaryFiles(fileSystem: FileSystem, storeId: string): Promise<void> {
  return fileSystem.deletePath(getTemporaryRoot(fileSystem, storeId));
}
