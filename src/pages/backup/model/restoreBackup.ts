import { writeCardSecretKey } from '../../../entities/letter-card';
import { lastBackupSetting } from '../../../entities/settings';
import { pipeChunks, writeStreamedFile, type ChunkReader } from '../../../shared/crypto';
import { loadRowPages } from '../../../shared/database';
import {
  generateId,
  getDirectoryName,
  throwIfCancelled,
  type TaskContext,
} from '../../../shared/lib';
import {
  activateStorage,
  getStorage,
  openGeneration,
  writeSetting,
  type AppStorage,
} from '../../../shared/storage';
import type { BackupServices, Manifest } from './backupFormat';
import { deleteInactiveGenerations } from './deleteInactiveGenerations';
import { checkFreeSpace } from './freeSpace';
import { readBackup, type BackupSource } from './readBackup';

/** Checks the key, the schema version and the free space. Changes nothing. */
export async function inspectBackup(
  services: BackupServices,
  source: BackupSource,
): Promise<Manifest> {
  const manifest = await readBackup(services, source, null, async backup => backup.manifest);
  await checkFreeSpace(services.fileSystem, manifest.totalBytes);
  return manifest;
}

function extractBackup(
  services: BackupServices,
  source: BackupSource,
  { dataDirectory, generation, mainStore: { database } }: AppStorage,
  task: TaskContext,
): Promise<void> {
  const { fileSystem, secureStorage } = services;

  async function extractFile(relativePath: string, readChunk: ChunkReader): Promise<void> {
    const path = `${dataDirectory}/${relativePath}`;
    await fileSystem.createDirectory(getDirectoryName(path));
    await writeStreamedFile(fileSystem, path, writeChunk => pipeChunks(readChunk, writeChunk));
  }

  return readBackup(services, source, task, async ({ manifest, readContent }) => {
    const { cardSecretKey, createdAt, includesProtectedData, schemaVersion } = manifest;
    await loadRowPages(database, schemaVersion, insertPage =>
      readContent({ handleRowPage: insertPage, handleFile: extractFile }),
    );
    // The archived setting describes the backup before this one.
    await writeSetting(database, lastBackupSetting, { createdAt, includesProtectedData });
    if (cardSecretKey !== null) await writeCardSecretKey(secureStorage, generation, cardSecretKey);
  });
}

/** Replaces all data by extracting into a new generation, and returns that generation's storage. */
export async function restoreBackup(
  services: BackupServices,
  source: BackupSource,
  task: TaskContext,
): Promise<AppStorage> {
  const { metadataDatabase } = await getStorage(services);
  let storage: AppStorage | undefined;
  try {
    storage = await openGeneration(services, metadataDatabase, generateId());
    await extractBackup(services, source, storage, task);
    throwIfCancelled(task.signal);
    await activateStorage(services, storage);
    return storage;
  } catch (error) {
    // A failed clean-up must not hide `error`. The next launch repeats it.
    await Promise.allSettled([storage?.mainStore.database.close()]);
    await Promise.allSettled([deleteInactiveGenerations(services)]);
    throw error;
  }
}
