import {
  buildFileName,
  deduplicateFileNames,
  throwIfCancelled,
  type TaskContext,
} from '../../../shared/lib';
import type { FileSystem } from '../../../shared/services';
import { createStoreTemporaryDirectory, type DataStore } from '../../../shared/storage';
import type { StoredDocument } from './document';

/** Writes temporary copies under the documents' own names, for other apps, and returns the paths. */
export async function writeNamedCopies(
  fileSystem: FileSystem,
  store: DataStore,
  documents: StoredDocument[],
  { signal, reportProgress }: TaskContext,
): Promise<string[]> {
  const directory = await createStoreTemporaryDirectory(fileSystem, store.id);
  const fileNames = documents.map(({ name, extension }) => buildFileName(name, extension));
  const paths = deduplicateFileNames(fileNames).map(fileName => `${directory}/${fileName}`);
  try {
    for (const [index, document] of documents.entries()) {
      reportProgress(index, documents.length);
      await store.media.exportFile(document.path, paths[index]);
      throwIfCancelled(signal);
    }
    return paths;
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  }
}
