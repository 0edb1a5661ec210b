import type { FileSystem, Sharing } from '../../src/shared/services';
import { readNamedFiles, type NamedBytes } from '../standins/pickedFile';

export class FakeSharing implements Sharing {
  readonly sharedFiles: NamedBytes[] = [];
  readonly sharedTexts: string[] = [];

  constructor(private readonly fileSystem: FileSystem) {}

  async shareFiles(paths: string[]): Promise<boolean> {
    this.sharedFiles.push(...(await readNamedFiles(this.fileSystem, paths)));
    return true;
  }

  async shareText(text: string): Promise<boolean> {
    this.sharedTexts.push(text);
    return true;
  }
}
