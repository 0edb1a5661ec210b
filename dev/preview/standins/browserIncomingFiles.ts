import type { FileSystem, IncomingFiles } from '../../../src/shared/services';
import { createPickedFiles } from './browserPickers';

/** A file dropped on the app stands for one that is opened from another app. */
export function createIncomingFiles(fileSystem: FileSystem): IncomingFiles {
  return {
    subscribe(listener) {
      async function handleDrop(event: DragEvent): Promise<void> {
        event.preventDefault();
        const files = await createPickedFiles(fileSystem, [...(event.dataTransfer?.files ?? [])]);
        for (const file of files) listener(file);
      }

      const controller = new AbortController();
      const { signal } = controller;
      window.addEventListener('dragover', event => event.preventDefault(), { signal });
      window.addEventListener('drop', handleDrop, { signal });
      return () => controller.abort();
    },
  };
}
