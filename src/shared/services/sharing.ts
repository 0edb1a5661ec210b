/** The system share sheet. Each method resolves with false if the user dismisses the sheet. */
export interface Sharing {
  /** `paths` must be under `FileSystem.cacheDirectory`. Recipients see their base names. */
  shareFiles(paths: string[]): Promise<boolean>;
  shareText(text: string): Promise<boolean>;
}
