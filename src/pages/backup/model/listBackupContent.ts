import sumBy from 'lodash-es/sumBy';
import { VAULT_DIRECTORY_NAME, VAULT_TABLE_NAMES } from '../../../entities/vault';
import { listTables, type SqlExecutor, type TableSchema } from '../../../shared/database';
import type { FileSystem } from '../../../shared/services';
import { isDatabasePath } from './backupFormat';

/** The tables behind the PIN. */
const PROTECTED_TABLE_NAMES = ['documents', 'scans', 'scan_pages', ...VAULT_TABLE_NAMES];

interface DataFile {
  /** Relative to the data directory. */
  path: string;
  sizeBytes: number;
}

export interface BackupContent {
  tables: TableSchema[];
  files: DataFile[];
}

async function listFiles(fileSystem: FileSystem, directory: string): Promise<DataFile[]> {
  const files: DataFile[] = [];
  for (const { name, isDirectory, sizeBytes } of await fileSystem.listDirectory(directory)) {
    // Hidden files are the operating system's, such as the remains of an atomic write.
    if (name.startsWith('.')) continue;
    if (isDirectory) {
      for (const file of await listFiles(fileSystem, `${directory}/${name}`)) {
        files.push({ ...file, path: `${name}/${file.path}` });
      }
    } else {
      files.push({ path: name, sizeBytes });
    }
  }
  return files;
}

/** Discovers every table and file, so that a new tool is backed up without registering anything. */
export async function listBackupContent(
  fileSystem: FileSystem,
  database: SqlExecutor,
  dataDirectory: string,
): Promise<BackupContent> {
  const files = await listFiles(fileSystem, dataDirectory);
  return {
    tables: await listTables(database),
    files: files.filter(file => !isDatabasePath(file.path)),
  };
}

/** Leaves out Vault, Files and Images, along with files that still await deletion. */
export async function omitProtectedData(
  database: SqlExecutor,
  { tables, files }: BackupContent,
): Promise<BackupContent> {
  const rows = await database.query<{ path: string | null }>(
    `SELECT path FROM documents UNION SELECT thumbnail_path FROM documents
     UNION SELECT preview_path FROM documents
     UNION SELECT photo_path FROM scan_pages UNION SELECT preview_path FROM scan_pages
     UNION SELECT path FROM obsolete_media UNION SELECT path FROM uncommitted_media`,
  );
  const protectedPaths = new Set(rows.map(row => row.path));
  return {
    tables: tables.filter(table => !PROTECTED_TABLE_NAMES.includes(table.name)),
    files: files.filter(
      ({ path }) => !protectedPaths.has(path) && !path.startsWith(`${VAULT_DIRECTORY_NAME}/`),
    ),
  };
}

export async function getContentSize(
  database: SqlExecutor,
  content: BackupContent,
): Promise<number> {
  const [{ databaseBytes }] = await database.query<{ databaseBytes: number }>(
    `SELECT (page_count - freelist_count) * page_size AS databaseBytes
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  return databaseBytes + sumBy(content.files, file => file.sizeBytes);
}
