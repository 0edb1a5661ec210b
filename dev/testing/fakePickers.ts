import type {
  FilePicker,
  FileSystem,
  OriginalPhoto,
  PhotoPicker,
  PickedFile,
} from '../../src/shared/services';
import {
  createOriginalPhoto,
  createPickedFile,
  readNamedFiles,
  type NamedBytes,
  type NamedPhoto,
} from '../standins/pickedFile';

export class FakeFilePicker implements FilePicker {
  /** What the user picks next. Empty means that the user cancels. */
  nextFiles: NamedBytes[] = [];
  readonly exportedFiles: NamedBytes[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async pickFiles(): Promise<PickedFile[]> {
    return this.nextFiles.map(file => createPickedFile(this.fileSystem, file));
  }

  async exportFiles(paths: string[]): Promise<boolean> {
    this.exportedFiles.push(...(await readNamedFiles(this.fileSystem, paths)));
    return true;
  }
}

export class FakePhotoPicker implements PhotoPicker {
  /** What the user picks or photographs next. Empty means that the user cancels. */
  nextPhotos: NamedPhoto[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async pickPhotos({ maxCount }: { maxCount: number }): Promise<PickedFile[]> {
    return this.nextPhotos.slice(0, maxCount).map(file => createPickedFile(this.fileSystem, file));
  }

  async pickOriginalPhotos({ maxCount }: { maxCount: number }): Promise<OriginalPhoto[]> {
    return this.nextPhotos
      .slice(0, maxCount)
      .map(photo => createOriginalPhoto(this.fileSystem, photo));
  }

  async takePhoto(): Promise<PickedFile | null> {
    return (await this.pickPhotos({ maxCount: 1 })).at(0) ?? null;
  }
}
