import { getBaseName } from '../../src/shared/lib';
import type { FileSystem, OriginalPhoto, PickedFile } from '../../src/shared/services';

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

export interface NamedPhoto extends NamedBytes {
  /** What the system's decoder makes of `bytes`. Defaults to `bytes`. */
  reducedBytes?: Uint8Array;
}

export function createOriginalPhoto(fileSystem: FileSystem, photo: NamedPhoto): OriginalPhoto {
  return {
    ...createPickedFile(fileSystem, photo),
    readReducedCopy: async () => photo.reducedBytes ?? photo.bytes,
  };
}

export function readNamedFiles(fileSystem: FileSystem, paths: string[]): Promise<NamedBytes[]> {
  return Promise.all(
    paths.map(async path => ({ name: getBaseName(path), bytes: await fileSystem.readFile(path) })),
  );
}
