import { generateId } from '../lib';
import type { FileSystem, PickedFile } from '../services';

/** Creates an empty directory that can be shared from, and that the next launch deletes. */
export async function createTemporaryDirectory(fileSystem: FileSystem): Promise<string> {
  const path = `${fileSystem.cacheDirectory}/${generateId()}`;
  await fileSystem.createDirectory(path);
  return path;
}

export class FileTooLargeError extends Error {}

/** Runs `operation` on a temporary copy of `file`. Rejects with `FileTooLargeError` above `maxBytes`. */
export async function runWithPickedFile<Result>(
  fileSystem: FileSystem,
  file: PickedFile,
  maxBytes: number,
  operation: (absolutePath: string) => Promise<Result>,
): Promise<Result> {
  function checkSize(sizeBytes: number): void {
    if (sizeBytes > maxBytes) {
      throw new FileTooLargeError(`sizeBytes ${sizeBytes} exceeds maxBytes ${maxBytes}`);
    }
  }

  checkSize(file.sizeBytes ?? 0);
  const directory = await createTemporaryDirectory(fileSystem);
  try {
    const path = `${directory}/content`;
    await file.copyTo(path);
    checkSize(await fileSystem.getFileSize(path));
    return await operation(path);
  } finally {
    await fileSystem.deletePath(directory);
  }
}

/** Reads `file` into memory. Rejects with `FileTooLargeError` before reading more than `maxBytes`. */
export function readPickedFile(
  fileSystem: FileSystem,
  file: PickedFile,
  maxBytes: number,
): Promise<Uint8Array> {
  return runWithPickedFile(fileSystem, file, maxBytes, path => fileSystem.readFile(path));
}
