import type { PickedFile } from './filePicker';

/** Files that the user opens with this app, or shares to it, from another app. */
export interface IncomingFiles {
  /**
   * Calls `listener` with the file that launched the app, if any, and with each later one.
   * Returns a function that unsubscribes.
   */
  subscribe(listener: (file: PickedFile) => void): () => void;
}
