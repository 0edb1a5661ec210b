import type { DirectoryPicker, FileSystem, PickedDirectory } from '../../src/shared/services';
import { createPickedFile, type NamedBytes } from '../standins/pickedFile';

export class FakeDirectoryPicker implements DirectoryPicker {
  /** What the user picks next. Null means that the user cancels. */
  nextDirectory: { name: string; files: NamedBytes[] } | null = null;
  releaseCount = 0;

  constructor(private readonly fileSystem: FileSystem) {}

  async pickDirectory(): Promise<PickedDirectory | null> {
    if (!this.nextDirectory) return null;
    return {
      name: this.nextDirectory.name,
      files: this.nextDirectory.files.map(file => createPickedFile(this.fileSystem, file)),
      release: async () => {
        this.releaseCount++;
      },
    };
  }
}
