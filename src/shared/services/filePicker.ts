/** A file that the user chose. The user's original is never moved or changed. */
export interface PickedFile {
  name: string;
  /** Null if the provider does not report it. */
  sizeBytes: number | null;
  /** Puts the content at `destinationPath`, which must not exist. Call it at most once. */
  copyTo(destinationPath: string): Promise<void>;
  /** Deletes the picker's temporary copy, if any. Call it for every picked file. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Offers files of any type. Resolves with an empty array if the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /**
   * Copies the files at `paths`, under their base names, to a location that the user chooses.
   * Resolves with false if the user cancels.
   */
  exportFiles(paths: string[]): Promise<boolean>;
}
