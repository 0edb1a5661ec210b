import {
  openEncryptedStream,
  openFileSource,
  pipeChunks,
  type ChunkReader,
} from '../../../shared/crypto';
import { rowPageSchema, type RowPage } from '../../../shared/database';
import type { TaskContext } from '../../../shared/lib';
import {
  buildEncryptionContext,
  parseFileEntryName,
  readJsonEntry,
  readManifest,
  ROWS_ENTRY_PREFIX,
  type BackupServices,
  type Manifest,
} from './backupFormat';
import { createProgressCounter } from './createProgressCounter';
import { readArchive, type EntryReader } from './tarArchive';

export interface BackupSource {
  path: string;
  passphrase: string;
}

interface ContentHandlers {
  handleRowPage(page: RowPage): Promise<void>;
  /** `path` is relative to the data directory, and stays inside it. */
  handleFile(path: string, readChunk: ChunkReader): Promise<void>;
}

interface OpenedBackup {
  manifest: Manifest;
  /** Resolves only once the whole file has been authenticated. */
  readContent(handlers: ContentHandlers): Promise<void>;
}

async function readContent(readEntry: EntryReader, handlers: ContentHandlers): Promise<void> {
  for (let entry = await readEntry(); entry; entry = await readEntry()) {
    if (entry.name.startsWith(ROWS_ENTRY_PREFIX)) {
      await handlers.handleRowPage(await readJsonEntry(entry, rowPageSchema));
    } else {
      await handlers.handleFile(parseFileEntryName(entry.name), entry.readChunk);
    }
  }
}

/** Checks the key and the manifest, and keeps the backup open while `consumeBackup` runs. */
export async function readBackup<Result>(
  { crypto, fileSystem }: BackupServices,
  { path, passphrase }: BackupSource,
  task: TaskContext | null,
  consumeBackup: (backup: OpenedBackup) => Promise<Result>,
): Promise<Result> {
  const source = await openFileSource(fileSystem, path);
  const readPlaintext = await openEncryptedStream(
    crypto,
    buildEncryptionContext(passphrase),
    source,
  );
  const addProgress = task && createProgressCounter(task, source.sizeBytes);

  async function readChunk(): Promise<Uint8Array | null> {
    const chunk = await readPlaintext();
    if (chunk) addProgress?.(chunk.length);
    return chunk;
  }

  return readArchive(readChunk, async readEntry =>
    consumeBackup({
      manifest: await readManifest(readEntry),
      readContent: handlers => readContent(readEntry, handlers),
    }),
  );
}

/** Decrypts and parses the whole backup, without writing anything. */
export function verifyBackup(
  services: BackupServices,
  source: BackupSource,
  task: TaskContext,
): Promise<void> {
  const discardValue = (): Promise<void> => Promise.resolve();
  return readBackup(services, source, task, backup =>
    backup.readContent({
      handleRowPage: discardValue,
      handleFile: (_path, readChunk) => pipeChunks(readChunk, discardValue),
    }),
  );
}
