import type { DirectoryPicker, FileSystem } from '../../../src/shared/services';
import { openFileChooser } from './browserPickers';

export function createDirectoryPicker(fileSystem: FileSystem): DirectoryPicker {
  return {
    async pickDirectory() {
      const files = await openFileChooser({ webkitdirectory: true });
      if (files.length === 0) return null;
      const [name] = files[0].webkitRelativePath.split('/');
      return {
        name,
        files: files.map(file => ({
          name: file.webkitRelativePath.slice(name.length + 1),
          sizeBytes: file.size,
          copyTo: async destinationPath =>
            fileSystem.writeFile(destinationPath, new Uint8Array(await file.arrayBuffer())),
        })),
        release: () => Promise.resolve(),
      };
    },
  };
}
