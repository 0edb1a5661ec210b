import { hasFingerprint, type ReadingFile, type ReadingKind } from '../../../entities/reading-item';
import { computeFileFingerprint, DuplicateFileError } from '../../../features/import-files';
import { throwIfCancelled } from '../../../shared/lib';
import type { PickedFile, Services } from '../../../shared/services';
import {
  createTemporaryDirectory,
  FileTooLargeError,
  type DataStore,
} from '../../../shared/storage';

export interface ReadingImporter {
  kind: ReadingKind;
  maxFileBytes: number;
  /** Returns the new item's id. */
  storeFile: (
    services: Services,
    store: DataStore,
    file: ReadingFile,
    signal: AbortSignal,
  ) => Promise<string>;
}

/** Checks the size of `file` and whether it is a duplicate, then stores it with `importer`. */
export async function importReadingFile(
  services: Services,
  store: DataStore,
  { kind, maxFileBytes, storeFile }: ReadingImporter,
  file: PickedFile,
  signal: AbortSignal,
): Promise<string> {
  const { fileSystem } = services;

  function checkSize(sizeBytes: number): void {
    if (sizeBytes > maxFileBytes) {
      throw new FileTooLargeError(`sizeBytes ${sizeBytes} exceeds maxFileBytes ${maxFileBytes}`);
    }
  }

  checkSize(file.sizeBytes ?? 0);
  const directory = await createTemporaryDirectory(fileSystem);
  try {
    const absolutePath = `${directory}/content`;
    await file.copyTo(absolutePath);
    checkSize(await fileSystem.getFileSize(absolutePath));
    throwIfCancelled(signal);
    const fingerprint = await computeFileFingerprint(services, absolutePath);
    if (await hasFingerprint(store.database, kind, fingerprint)) {
      throw new DuplicateFileError(`fingerprint ${fingerprint} is already stored`);
    }
    return await storeFile(services, store, { name: file.name, absolutePath, fingerprint }, signal);
  } finally {
    await fileSystem.deletePath(directory);
  }
}
