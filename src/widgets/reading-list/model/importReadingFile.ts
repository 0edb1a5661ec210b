import { hasFingerprint, type ReadingFile, type ReadingKind } from '../../../entities/reading-item';
import { computeFileFingerprint, DuplicateFileError } from '../../../features/import-files';
import { throwIfCancelled } from '../../../shared/lib';
import type { PickedFile, Services } from '../../../shared/services';
import { runWithPickedFile, type DataStore } from '../../../shared/storage';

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
export function importReadingFile(
  services: Services,
  store: DataStore,
  { kind, maxFileBytes, storeFile }: ReadingImporter,
  file: PickedFile,
  signal: AbortSignal,
): Promise<string> {
  return runWithPickedFile(services.fileSystem, file, maxFileBytes, async absolutePath => {
    throwIfCancelled(signal);
    const fingerprint = await computeFileFingerprint(services, absolutePath);
    if (await hasFingerprint(store.database, kind, fingerprint)) {
      throw new DuplicateFileError(`fingerprint ${fingerprint} is already stored`);
    }
    return storeFile(services, store, { name: file.name, absolutePath, fingerprint }, signal);
  });
}
