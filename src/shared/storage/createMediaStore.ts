import { generateId } from '../lib';
import type { FileSystem } from '../services';
import type { MediaStore } from './dataStore';
import { isSafeRelativePath } from './relativePaths';

const MEDIA_DIRECTORY_NAME = 'media';

/** Returns a store of unencrypted files, whose paths are relative to `dataDirectory`. */
export async function createMediaStore(
  fileSystem: FileSystem,
  dataDirectory: string,
): Promise<MediaStore> {
  // Paths come from rows, and rows may come from a restored backup.
  function resolvePath(path: string): string {
    if (!isSafeRelativePath(path)) throw new RangeError(`path ${path} is not a safe relative path`);
    return `${dataDirectory}/${path}`;
  }

  await fileSystem.createDirectory(resolvePath(MEDIA_DIRECTORY_NAME));

  async function createFile(
    extension: string,
    writeContent: (absolutePath: string, path: string) => Promise<void>,
  ): Promise<string> {
    const path = `${MEDIA_DIRECTORY_NAME}/${generateId()}${extension.toLowerCase()}`;
    try {
      await writeContent(resolvePath(path), path);
      return path;
    } catch (error) {
      await fileSystem.deletePath(resolvePath(path));
      throw error;
    }
  }

  return {
    writeFile: (extension, bytes) =>
      createFile(extension, absolutePath => fileSystem.writeFile(absolutePath, bytes)),
    async importFile(extension, copyTo) {
      const path = await createFile(extension, copyTo);
      return { path, sizeBytes: await fileSystem.getFileSize(resolvePath(path)) };
    },
    readFile: path => fileSystem.readFile(resolvePath(path)),
    exportFile: (path, destinationPath) => fileSystem.copyFile(resolvePath(path), destinationPath),
    openFile: async path => ({ absolutePath: resolvePath(path), close: () => Promise.resolve() }),
    getImageUri: async path => fileSystem.getFileUri(resolvePath(path)),
    deleteFile: path => fileSystem.deletePath(resolvePath(path)),
  };
}
