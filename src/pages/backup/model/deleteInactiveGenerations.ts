import { deleteCardSecretKey } from '../../../entities/letter-card';
import { getDataDirectory, listInactiveGenerations } from '../../../shared/storage';
import type { BackupServices } from './backupFormat';

/** A replaced generation holds data that the user expects to be gone. */
export async function deleteInactiveGenerations(services: BackupServices): Promise<void> {
  const { fileSystem, secureStorage } = services;
  for (const generation of await listInactiveGenerations(services)) {
    // The directory goes last: it is what makes the next call retry after an interruption.
    await deleteCardSecretKey(secureStorage, generation);
    await fileSystem.deletePath(getDataDirectory(fileSystem, generation));
  }
}
