import type { FileSystem, IncomingFiles, PickedFile } from '../../src/shared/services';
import { createPickedFile, type NamedBytes } from '../standins/pickedFile';

export class FakeIncomingFiles implements IncomingFiles {
  private readonly listeners = new Set<(file: PickedFile) => void>();

  constructor(private readonly fileSystem: FileSystem) {}

  subscribe(listener: (file: PickedFile) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Simulates a tap on `file` in another app. */
  deliverFile(file: NamedBytes): void {
    for (const listener of this.listeners) listener(createPickedFile(this.fileSystem, file));
  }
}
