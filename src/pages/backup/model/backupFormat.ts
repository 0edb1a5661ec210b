import { z, type ZodType } from 'zod';
import {
  createChunkReader,
  createMemorySource,
  DamagedFileError,
  readAllChunks,
  type EncryptionContext,
} from '../../../shared/crypto';
import { checkSchemaVersion } from '../../../shared/database';
import { decodeUtf8, encodeUtf8 } from '../../../shared/lib';
import type { Services } from '../../../shared/services';
import { isSafeRelativePath, MAIN_DATABASE_NAME } from '../../../shared/storage';
import type { ArchiveEntry, EntryReader } from './tarArchive';

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const ROWS_ENTRY_PREFIX = 'rows/';
export const FILES_ENTRY_PREFIX = 'files/';

/** A JSON entry is parsed in memory. A row page holds about 1 MiB, plus one row. */
const MAX_JSON_ENTRY_BYTES = 128 * 1024 * 1024;

export type BackupServices = Pick<Services, 'crypto' | 'fileSystem' | 'secureStorage' | 'sqlite'>;

/** A backup that is alone in its temporary directory. */
export interface BackupFile {
  path: string;
  /** The name that the user sees. */
  name: string;
  sizeBytes: number;
}

const manifestSchema = z.object({
  schemaVersion: z.int().positive(),
  createdAt: z.int().nonnegative(),
  /** The size of the database and the files together. */
  totalBytes: z.int().nonnegative(),
  /** False if Vault, Files and Images were left out, for lack of the PIN. */
  includesProtectedData: z.boolean(),
  cardSecretKey: z.string().nullable(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function buildEncryptionContext(passphrase: string): EncryptionContext {
  return { secret: passphrase, purpose: 'backup', fileId: '' };
}

/** Also matches SQLite's journal files. The database travels as rows, never as a file. */
export function isDatabasePath(relativePath: string): boolean {
  return relativePath.toLowerCase().startsWith(MAIN_DATABASE_NAME);
}

/** Returns the path of a file entry, relative to the data directory. */
export function parseFileEntryName(name: string): string {
  const path = name.slice(FILES_ENTRY_PREFIX.length);
  if (!name.startsWith(FILES_ENTRY_PREFIX) || !isSafeRelativePath(path) || isDatabasePath(path)) {
    throw new DamagedFileError(`Entry name ${name} is not allowed`);
  }
  return path;
}

export function createJsonEntry(name: string, value: unknown): ArchiveEntry {
  const source = createMemorySource(encodeUtf8(JSON.stringify(value)));
  return { name, sizeBytes: source.sizeBytes, readChunk: createChunkReader(source) };
}

export async function readJsonEntry<Value>(
  { name, sizeBytes, readChunk }: ArchiveEntry,
  schema: ZodType<Value>,
): Promise<Value> {
  if (sizeBytes > MAX_JSON_ENTRY_BYTES) {
    throw new DamagedFileError(`sizeBytes ${sizeBytes} of ${name} exceeds ${MAX_JSON_ENTRY_BYTES}`);
  }
  const json = decodeUtf8(await readAllChunks(readChunk));
  try {
    return schema.parse(JSON.parse(json));
  } catch (error) {
    throw new DamagedFileError(`Entry name ${name} is malformed: ${error}`);
  }
}

/** Reads the first entry. Rejects with `NewerSchemaError` if a later release made the backup. */
export async function readManifest(readEntry: EntryReader): Promise<Manifest> {
  const entry = await readEntry();
  if (entry?.name !== MANIFEST_ENTRY_NAME) {
    throw new DamagedFileError(`The first entry has name ${entry?.name}`);
  }
  const manifest = await readJsonEntry(entry, manifestSchema);
  checkSchemaVersion(manifest.schemaVersion);
  return manifest;
}
