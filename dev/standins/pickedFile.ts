import { getBaseName } from '../../src/shared/lib';
import type { FileSystem, PickedFile } from '../../src/shared/services';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

export function createPickedFile(fileSystem: FileSystem, { name, bytes }: NamedBytes): PickedFile {
  return {
    name,
    sizeBytes: bytes.length,
    copyTo: destinationPath => fileSystem.writeFile(destinationPath, bytes),
    release: () => Promise.resolve(),
  };
}

export function readNamedFiles(fileSystem: FileSystem, paths: string[]): Promise<NamedBytes[]> {
  return Promise.all(
    paths.map(async path => ({ name: getBaseName(path), bytes: await fileSystem.readFile(path) })),
  );
}
