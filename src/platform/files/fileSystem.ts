import * as NativeFiles from '@dr.pogodin/react-native-fs';
import { FileSystem as FileAccess } from 'react-native-file-access';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import type { DirectoryEntry, FileSystem } from '../../shared/services';
import { getFreeBytes, mapDiskFullError } from './diskSpace';
import { getFileUri } from './fileUri';
import { listLibraryCopies } from './libraryCopies';

const STORAGE_DIRECTORY = `${NativeFiles.DocumentDirectoryPath}/holdall`;
const CACHE_DIRECTORY = `${NativeFiles.CachesDirectoryPath}/holdall`;

function createDirectory(path: string): Promise<void> {
  // Android ignores the option: its manifest excludes the whole app from backups.
  return mapDiskFullError(NativeFiles.mkdir(path, { NSURLIsExcludedFromBackupKey: true }));
}

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const entries = await NativeFiles.readDir(path);
  return entries.map(entry => ({
    name: entry.name,
    isDirectory: entry.isDirectory(),
    sizeBytes: entry.size,
  }));
}

async function getFileSize(path: string): Promise<number> {
  return (await NativeFiles.stat(path)).size;
}

async function readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
  // Android pads a read past the end of the file with zeros.
  const byteCount = Math.min(length, (await getFileSize(path)) - offset);
  if (byteCount <= 0) return new Uint8Array(0);
  // The `read` of react-native-fs narrows `offset` to 32 bits on Android.
  return toByteArray(await FileAccess.readFileChunk(path, offset, byteCount, 'base64'));
}

async function deletePath(path: string): Promise<void> {
  try {
    await NativeFiles.unlink(path);
  } catch (error) {
    if (await NativeFiles.exists(path)) throw error;
  }
}

async function deleteLibraryCopies(): Promise<void> {
  await Promise.all((await listLibraryCopies()).map(deletePath));
}

async function clearTemporaryFiles(): Promise<void> {
  await Promise.all([deletePath(CACHE_DIRECTORY), deleteLibraryCopies()]);
  await createDirectory(CACHE_DIRECTORY);
}

export const fileSystem: FileSystem = {
  storageDirectory: STORAGE_DIRECTORY,
  cacheDirectory: CACHE_DIRECTORY,
  createDirectory,
  listDirectory,
  hasPath: NativeFiles.exists,
  getFileSize,
  getFreeBytes,
  readFile: async path => toByteArray(await NativeFiles.readFile(path, 'base64')),
  readRange,
  writeFile: (path, bytes) =>
    mapDiskFullError(NativeFiles.writeFile(path, fromByteArray(bytes), 'base64'), bytes.length),
  appendFile: (path, bytes) =>
    mapDiskFullError(NativeFiles.appendFile(path, fromByteArray(bytes), 'base64'), bytes.length),
  copyFile: (sourcePath, destinationPath) =>
    mapDiskFullError(NativeFiles.copyFile(sourcePath, destinationPath)),
  moveFile: (sourcePath, destinationPath) =>
    mapDiskFullError(NativeFiles.moveFile(sourcePath, destinationPath)),
  deletePath,
  clearTemporaryFiles,
  deleteLibraryCopies,
  getFileUri,
};
