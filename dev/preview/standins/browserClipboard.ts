import type { Clipboard } from '../../../src/shared/services';

export const browserClipboard: Clipboard = {
  getText: () => navigator.clipboard.readText(),
  setText(text) {
    navigator.clipboard.writeText(text).catch(console.warn);
  },
};
