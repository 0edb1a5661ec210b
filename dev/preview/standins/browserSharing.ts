import type { FileSystem, Sharing } from '../../../src/shared/services';
import { readNamedFiles, type NamedBytes } from '../../standins/pickedFile';

function downloadFile({ name, bytes }: NamedBytes): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: 'application/octet-stream' }));
  link.download = name;
  link.click();
}

/** Whatever is shared arrives as a download. */
export function createSharing(fileSystem: FileSystem): Sharing {
  return {
    async shareFiles(paths) {
      (await readNamedFiles(fileSystem, paths)).forEach(downloadFile);
      return true;
    },
    async shareText(text) {
      downloadFile({ name: 'shared.txt', bytes: new TextEncoder().encode(text) });
      return true;
    },
  };
}
