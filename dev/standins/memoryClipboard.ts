import type { Clipboard } from '../../src/shared/services';

export function createMemoryClipboard(): Clipboard {
  let copiedText = '';
  return {
    getText: async () => copiedText,
    setText(text) {
      copiedText = text;
    },
  };
}
