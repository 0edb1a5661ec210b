import { lazy } from 'react';
import type { FileSystem, PickedFile, Services } from '../../../src/shared/services';
import './browserRichTextInput.css';

/** The phone's adapter, on the library's own web build. */
export function createBrowserRichTextInput(fileSystem: FileSystem): Services['RichTextInput'] {
  function createPastedFile(objectUrl: string): PickedFile {
    return {
      name: 'image',
      sizeBytes: null,
      async copyTo(destinationPath) {
        const response = await fetch(objectUrl);
        await fileSystem.writeFile(destinationPath, new Uint8Array(await response.arrayBuffer()));
      },
      release: async () => URL.revokeObjectURL(objectUrl),
    };
  }

  return lazy(async () => {
    const { createRichTextInput } =
      await import('../../../src/platform/richText/createRichTextInput');
    return { default: createRichTextInput(createPastedFile) };
  });
}
