import { getBaseName, getDirectoryName } from '../../src/shared/lib';
import type { DirectoryEntry, FileSystem } from '../../src/shared/services';

/** Maps each absolute path to its bytes, or to null for a directory. */
export type FileEntries = Map<string, Uint8Array | null>;

function concatenateBytes(first: Uint8Array, second: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
}

/** As strict as the phone: a missing parent directory or an existing destination is an error. */
export class MemoryFileSystem implements FileSystem {
  readonly storageDirectory = '/storage';
  readonly cacheDirectory = '/cache';

  /** Runs before each change. Throw from it to simulate a full disk or a crash. */
  onBeforeChange?: (change: 'write' | 'delete', path: string) => void;

  constructor(readonly entries: FileEntries = new Map()) {
    entries.set(this.cacheDirectory, null);
  }

  async createDirectory(path: string): Promise<void> {
    if (path === '' || this.entries.has(path)) return;
    await this.createDirectory(getDirectoryName(path));
    await this.setEntry(path, null);
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    this.requireDirectory(path);
    return [...this.entries]
      .filter(([entryPath]) => getDirectoryName(entryPath) === path)
      .map(([entryPath, bytes]) => ({
        name: getBaseName(entryPath),
        isDirectory: bytes === null,
        sizeBytes: bytes?.length ?? 0,
      }));
  }

  async hasPath(path: string): Promise<boolean> {
    return this.entries.has(path);
  }

  async getFileSize(path: string): Promise<number> {
    return this.getBytes(path).length;
  }

  async getFreeBytes(): Promise<number> {
    return Number.MAX_SAFE_INTEGER;
  }

  async readFile(path: string): Promise<Uint8Array> {
    return this.getBytes(path).slice();
  }

  async readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    return this.getBytes(path).slice(offset, offset + length);
  }

  async writeFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.setEntry(path, new Uint8Array(bytes));
  }

  async appendFile(path: string, bytes: Uint8Array): Promise<void> {
    await this.setEntry(path, concatenateBytes(this.entries.get(path) ?? new Uint8Array(), bytes));
  }

  async copyFile(sourcePath: string, destinationPath: string): Promise<void> {
    if (this.entries.has(destinationPath)) {
      throw new Error(`destinationPath ${destinationPath} already exists`);
    }
    await this.setEntry(destinationPath, this.getBytes(sourcePath));
  }

  async moveFile(sourcePath: string, destinationPath: string): Promise<void> {
    await this.copyFile(sourcePath, destinationPath);
    await this.deleteEntry(sourcePath);
  }

  async deletePath(path: string): Promise<void> {
    for (const entryPath of [...this.entries.keys()]) {
      if (entryPath === path || entryPath.startsWith(`${path}/`)) await this.deleteEntry(entryPath);
    }
  }

  async clearTemporaryFiles(): Promise<void> {
    for (const { name } of await this.listDirectory(this.cacheDirectory)) {
      await this.deletePath(`${this.cacheDirectory}/${name}`);
    }
  }

  /** No stand-in keeps copies outside `cacheDirectory`. */
  deleteLibraryCopies(): Promise<void> {
    return Promise.resolve();
  }

  getFileUri(path: string): string {
    return `file://${path}`;
  }

  protected async setEntry(path: string, bytes: Uint8Array | null): Promise<void> {
    this.requireDirectory(getDirectoryName(path));
    this.onBeforeChange?.('write', path);
    this.entries.set(path, bytes);
  }

  protected async deleteEntry(path: string): Promise<void> {
    this.onBeforeChange?.('delete', path);
    this.entries.delete(path);
  }

  private getBytes(path: string): Uint8Array {
    const bytes = this.entries.get(path);
    if (!bytes) throw new Error(`path ${path} is not a file`);
    return bytes;
  }

  private requireDirectory(path: string): void {
    if (path !== '' && this.entries.get(path) !== null) {
      throw new Error(`path ${path} is not a directory`);
    }
  }
}
