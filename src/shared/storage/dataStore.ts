import type { Database } from '../database';

export interface OpenedMediaFile {
  /** Absolute path of a readable file, for native views that accept nothing else. */
  absolutePath: string;
  close(): Promise<void>;
}

/**
 * Immutable files, addressed by generated relative paths. To change a file, write a new one and
 * update its row; `buildMediaTriggers` then queues the old one for deletion.
 */
export interface MediaStore {
  /** `extension` includes its dot, or is empty. Returns the new file's path. */
  writeFile(extension: string, bytes: Uint8Array): Promise<string>;
  /** Stores the file that `copyTo` creates under `path`, without holding it in memory. */
  importFile(
    extension: string,
    copyTo: (destinationPath: string, path: string) => Promise<void>,
  ): Promise<{ path: string; sizeBytes: number }>;
  readFile(path: string): Promise<Uint8Array>;
  /** Writes a readable copy to the absolute `destinationPath`. */
  exportFile(path: string, destinationPath: string): Promise<void>;
  openFile(path: string): Promise<OpenedMediaFile>;
  getImageUri(path: string): Promise<string>;
  deleteFile(path: string): Promise<void>;
}

/** A database with the files that its rows refer to. */
export interface DataStore {
  /** Prefixes query keys, so that the cached rows of two stores never mix. */
  id: string;
  database: Database;
  /** The same rows, but a change that a full disk refuses succeeds, and is written later. */
  writeBehindDatabase?: Database;
  media: MediaStore;
}
