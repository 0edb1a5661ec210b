import type { PickedFile } from './filePicker';

/** The chosen directory has more entries than the picker lists. */
export class DirectoryTooLargeError extends Error {}

export interface PickedDirectory {
  name: string;
  /** The files of every level. Each `name` is a path relative to the directory. */
  files: Omit<PickedFile, 'release'>[];
  /** Ends the access to `files`. */
  release(): Promise<void>;
}

export interface DirectoryPicker {
  /** Resolves with null if the user cancels. Can reject with `DirectoryTooLargeError`. */
  pickDirectory(): Promise<PickedDirectory | null>;
}
