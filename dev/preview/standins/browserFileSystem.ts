import { del, entries, set } from 'idb-keyval';
import { MemoryFileSystem } from '../../standins/memoryFileSystem';
import { fileStore } from './browserStores';

/** Mirrors every change to IndexedDB, so that the app's data survives a reload. */
export class BrowserFileSystem extends MemoryFileSystem {
  private readonly urlsByContent = new WeakMap<Uint8Array, string>();

  static async load(): Promise<BrowserFileSystem> {
    return new BrowserFileSystem(new Map(await entries<string, Uint8Array | null>(fileStore)));
  }

  override getFileUri(path: string): string {
    const bytes = this.entries.get(path);
    if (!bytes) return 'data:,';
    const url = this.urlsByContent.get(bytes) ?? URL.createObjectURL(new Blob([bytes.slice()]));
    this.urlsByContent.set(bytes, url);
    return url;
  }

  protected override async setEntry(path: string, bytes: Uint8Array | null): Promise<void> {
    await super.setEntry(path, bytes);
    await set(path, bytes, fileStore);
  }

  protected override async deleteEntry(path: string): Promise<void> {
    await super.deleteEntry(path);
    await del(path, fileStore);
  }
}
