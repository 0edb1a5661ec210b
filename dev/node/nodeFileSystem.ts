import { constants, existsSync } from 'node:fs';
import * as files from 'node:fs/promises';
import { pathToFileURL } from 'node:url';
import type { DirectoryEntry, FileSystem } from '../../src/shared/services';

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const entries: DirectoryEntry[] = [];
  for (const name of await files.readdir(path)) {
    const status = await files.stat(`${path}/${name}`);
    entries.push({ name, isDirectory: status.isDirectory(), sizeBytes: status.size });
  }
  return entries;
}

/** Opens the file for each call, as the phone's adapter does. */
async function readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
  const file = await files.open(path);
  try {
    const { buffer, bytesRead } = await file.read(new Uint8Array(length), 0, length, offset);
    return buffer.subarray(0, bytesRead);
  } finally {
    await file.close();
  }
}

async function createDirectory(path: string): Promise<void> {
  await files.mkdir(path, { recursive: true });
}

function deletePath(path: string): Promise<void> {
  return files.rm(path, { recursive: true, force: true });
}

/** Real files under `rootDirectory`, for benchmarks. */
export function createNodeFileSystem(rootDirectory: string): FileSystem {
  const cacheDirectory = `${rootDirectory}/cache`;
  return {
    storageDirectory: `${rootDirectory}/storage`,
    cacheDirectory,
    createDirectory,
    listDirectory,
    hasPath: async path => existsSync(path),
    getFileSize: async path => (await files.stat(path)).size,
    async getFreeBytes() {
      const { bavail, bsize } = await files.statfs(rootDirectory);
      return bavail * bsize;
    },
    readFile: path => files.readFile(path),
    readRange,
    writeFile: files.writeFile,
    appendFile: files.appendFile,
    copyFile: (sourcePath, destinationPath) =>
      files.copyFile(sourcePath, destinationPath, constants.COPYFILE_EXCL),
    moveFile: files.rename,
    deletePath,
    async clearTemporaryFiles() {
      await deletePath(cacheDirectory);
      await createDirectory(cacheDirectory);
    },
    deleteLibraryCopies: () => Promise.resolve(),
    getFileUri: path => pathToFileURL(path).href,
  };
}
