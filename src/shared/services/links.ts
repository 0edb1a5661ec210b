export interface Links {
  /** Hands `url` to the app that the phone uses for its scheme. Rejects if there is none. */
  openUrl(url: string): Promise<void>;
}
