import { readCardSecretKey } from '../../../entities/letter-card';
import { createChunkReader, writeEncryptedStream, writeStreamedFile } from '../../../shared/crypto';
import {
  getSchemaVersion,
  readRowPages,
  type SqlExecutor,
  type TableSchema,
} from '../../../shared/database';
import { throwIfCancelled, type TaskContext } from '../../../shared/lib';
import { getStorage } from '../../../shared/storage';
import {
  buildEncryptionContext,
  createJsonEntry,
  FILES_ENTRY_PREFIX,
  MANIFEST_ENTRY_NAME,
  ROWS_ENTRY_PREFIX,
  type BackupServices,
  type Manifest,
} from './backupFormat';
import { createProgressCounter } from './createProgressCounter';
import { checkFreeSpace } from './freeSpace';
import { getContentSize, listBackupContent, omitProtectedData } from './listBackupContent';
import { writeArchive, type EntryWriter } from './tarArchive';

export interface BackupOptions extends Pick<Manifest, 'createdAt' | 'includesProtectedData'> {
  passphrase: string;
  /** Lets the user save all other data when the keychain cannot be read. */
  omitsCardKey?: boolean;
}

async function writeRowEntries(
  transaction: SqlExecutor,
  tables: TableSchema[],
  writeEntry: EntryWriter,
  signal: AbortSignal,
): Promise<void> {
  let pageIndex = 0;
  for (const table of tables) {
    await readRowPages(transaction, table, async page => {
      throwIfCancelled(signal);
      await writeEntry(createJsonEntry(`${ROWS_ENTRY_PREFIX}${pageIndex++}.json`, page));
    });
  }
}

async function writeEntries(
  services: BackupServices,
  { createdAt, includesProtectedData, omitsCardKey }: BackupOptions,
  writeEntry: EntryWriter,
  task: TaskContext,
): Promise<void> {
  const { fileSystem, secureStorage } = services;
  const { dataDirectory, generation, mainStore } = await getStorage(services);
  const cardSecretKey = omitsCardKey ? null : await readCardSecretKey(secureStorage, generation);

  // The transaction keeps the rows and the file list consistent. Files are immutable.
  const { files, totalBytes } = await mainStore.database.runTransaction(async transaction => {
    let content = await listBackupContent(fileSystem, transaction, dataDirectory);
    if (!includesProtectedData) content = await omitProtectedData(transaction, content);
    const manifest: Manifest = {
      schemaVersion: await getSchemaVersion(transaction),
      createdAt,
      totalBytes: await getContentSize(transaction, content),
      includesProtectedData,
      cardSecretKey,
    };
    await checkFreeSpace(fileSystem, manifest.totalBytes);
    await writeEntry(createJsonEntry(MANIFEST_ENTRY_NAME, manifest));
    await writeRowEntries(transaction, content.tables, writeEntry, task.signal);
    return { files: content.files, totalBytes: manifest.totalBytes };
  });

  const addProgress = createProgressCounter(task, totalBytes);
  for (const { path, sizeBytes } of files) {
    const readChunk = createChunkReader({
      sizeBytes,
      async readRange(offset, length) {
        const chunk = await fileSystem.readRange(`${dataDirectory}/${path}`, offset, length);
        addProgress(chunk.length);
        return chunk;
      },
    });
    await writeEntry({ name: `${FILES_ENTRY_PREFIX}${path}`, sizeBytes, readChunk });
  }
}

/** Writes the active generation to `path`, in constant memory. */
export function writeBackup(
  services: BackupServices,
  path: string,
  options: BackupOptions,
  task: TaskContext,
): Promise<void> {
  const context = buildEncryptionContext(options.passphrase);
  return writeStreamedFile(services.fileSystem, path, writeCiphertext =>
    writeEncryptedStream(services.crypto, context, writeCiphertext, writePlaintext =>
      writeArchive(writePlaintext, writeEntry => writeEntries(services, options, writeEntry, task)),
    ),
  );
}
