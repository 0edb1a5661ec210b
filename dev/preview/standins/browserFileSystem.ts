import { del, entries, set } from 'idb-keyval';
import { DiskFullError } from '../../../src/shared/services';
import { MemoryFileSystem } from '../../standins/memoryFileSystem';
import { previewSettings } from '../previewSettings';
import { fileStore } from './browserStores';

function isDiskFull(): boolean {
  return previewSettings.getState().diskSpace === 'full';
}

/** Mirrors every change to IndexedDB, so that the app's data survives a reload. */
export class BrowserFileSystem extends MemoryFileSystem {
  private readonly urlsByContent = new WeakMap<Uint8Array, string>();

  static async load(): Promise<BrowserFileSystem> {
    return new BrowserFileSystem(new Map(await entries<string, Uint8Array | null>(fileStore)));
  }

  override async getFreeBytes(): Promise<number> {
    return isDiskFull() ? 0 : super.getFreeBytes();
  }

  override getFileUri(path: string): string {
    const bytes = this.entries.get(path);
    if (!bytes) return 'data:,';
    const url = this.urlsByContent.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.urlsByContent.set(bytes, url);
    return url;
  }

  protected override async setEntry(path: string, bytes: Uint8Array | null): Promise<void> {
    if (isDiskFull()) throw new DiskFullError(`No space for path ${path}`);
    await super.setEntry(path, bytes);
    await set(path, bytes, fileStore);
  }

  protected override async deleteEntry(path: string): Promise<void> {
    await super.deleteEntry(path);
    await del(path, fileStore);
  }
}
