import {
  decryptBytes,
  decryptFile,
  encryptBytes,
  encryptFile,
  writeStreamedFile,
  type EncryptionContext,
} from '../crypto';
import { buildDataUri, generateId, getBaseName, getDirectoryName } from '../lib';
import type { Services } from '../services';
import type { MediaStore, OpenedMediaFile } from './dataStore';
import { isSafeRelativePath } from './relativePaths';
import { createStoreTemporaryDirectory } from './storeTemporaryFiles';
import { FileTooLargeError } from './temporaryFiles';

// An image is shown from memory, where it exists as ciphertext, plaintext and base64 at once.
const MAX_IMAGE_BYTES = 30_000_000;

export interface EncryptedMediaOptions {
  /** The `DataStore`'s id. It is also used as a directory name. */
  id: string;
  key: Uint8Array;
  /** Relative to the data directory. It is created by the first write. */
  mediaDirectory: string;
}

/** Returns a store of encrypted files. Their paths have no extension, which would show the type. */
export function createEncryptedMediaStore(
  services: Pick<Services, 'crypto' | 'fileSystem'>,
  dataDirectory: string,
  { id, key, mediaDirectory }: EncryptedMediaOptions,
): MediaStore {
  const { crypto, fileSystem } = services;

  // Paths come from rows, and rows may come from a restored backup.
  function resolvePath(path: string): string {
    if (getDirectoryName(path) !== mediaDirectory || !isSafeRelativePath(path)) {
      throw new RangeError(`path ${path} is outside mediaDirectory`);
    }
    return `${dataDirectory}/${path}`;
  }

  function getContext(path: string): EncryptionContext {
    return { secret: key, purpose: 'media', fileId: getBaseName(path) };
  }

  async function allocatePath(): Promise<string> {
    await fileSystem.createDirectory(`${dataDirectory}/${mediaDirectory}`);
    return `${mediaDirectory}/${generateId()}`;
  }

  async function createPlaintextFile(
    writeContent: (absolutePath: string) => Promise<void>,
  ): Promise<OpenedMediaFile> {
    const directory = await createStoreTemporaryDirectory(fileSystem, id);
    const absolutePath = `${directory}/content`;
    const close = (): Promise<void> => fileSystem.deletePath(directory);
    try {
      await writeContent(absolutePath);
      return { absolutePath, close };
    } catch (error) {
      await close();
      throw error;
    }
  }

  async function readFile(path: string): Promise<Uint8Array> {
    return decryptBytes(crypto, getContext(path), await fileSystem.readFile(resolvePath(path)));
  }

  function exportFile(path: string, destinationPath: string): Promise<void> {
    return decryptFile(services, getContext(path), resolvePath(path), destinationPath);
  }

  return {
    async writeFile(_extension, bytes) {
      const path = await allocatePath();
      const ciphertext = await encryptBytes(crypto, getContext(path), bytes);
      await writeStreamedFile(fileSystem, resolvePath(path), writeChunk => writeChunk(ciphertext));
      return path;
    },
    async importFile(_extension, copyTo) {
      const path = await allocatePath();
      const plaintextFile = await createPlaintextFile(absolutePath => copyTo(absolutePath, path));
      try {
        const sizeBytes = await fileSystem.getFileSize(plaintextFile.absolutePath);
        await encryptFile(
          services,
          getContext(path),
          plaintextFile.absolutePath,
          resolvePath(path),
        );
        return { path, sizeBytes };
      } finally {
        await plaintextFile.close();
      }
    },
    readFile,
    exportFile,
    openFile: path => createPlaintextFile(absolutePath => exportFile(path, absolutePath)),
    async getImageUri(path) {
      const sizeBytes = await fileSystem.getFileSize(resolvePath(path));
      if (sizeBytes > MAX_IMAGE_BYTES) {
        throw new FileTooLargeError(`sizeBytes ${sizeBytes} exceeds ${MAX_IMAGE_BYTES}`);
      }
      // Image decoders identify the format from the bytes, whatever the media type says.
      return buildDataUri('image/jpeg', await readFile(path));
    },
    deleteFile: path => fileSystem.deletePath(resolvePath(path)),
  };
}
