/** A write failed because the device has no free space. */
export class DiskFullError extends Error {}

export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  sizeBytes: number;
}

/** Paths are absolute and carry no URI scheme. Every write can reject with `DiskFullError`. */
export interface FileSystem {
  /** Private, durable, and excluded from OS backups once created with `createDirectory`. */
  storageDirectory: string;
  /** Private and temporary. Only files under it can be shared with other apps. */
  cacheDirectory: string;
  /** Also creates missing parents. Succeeds if the directory exists. */
  createDirectory(path: string): Promise<void>;
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  hasPath(path: string): Promise<boolean>;
  getFileSize(path: string): Promise<number>;
  getFreeBytes(): Promise<number>;
  readFile(path: string): Promise<Uint8Array>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Creates or replaces the file. Its directory must exist. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it is missing. */
  appendFile(path: string, bytes: Uint8Array): Promise<void>;
  /** `destinationPath` must not exist. */
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** `destinationPath` must not exist. */
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file, or a directory with its content. Succeeds if `path` is missing. */
  deletePath(path: string): Promise<void>;
  /** Deletes the plaintext copies that pickers, viewers and the share sheet leave behind. */
  clearTemporaryFiles(): Promise<void>;
  /** Like `clearTemporaryFiles`, but leaves `cacheDirectory` alone. */
  deleteLibraryCopies(): Promise<void>;
  /** Returns a URI from which an `Image` or a player can load the file. */
  getFileUri(path: string): string;
}
