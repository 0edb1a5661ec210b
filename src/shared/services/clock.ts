export interface Clock {
  /** Milliseconds since the Unix epoch. The user can move it in either direction. */
  getTime(): number;
  /**
   * Milliseconds since an arbitrary origin, comparable within one process. The user cannot move
   * it, and it keeps running while the phone sleeps.
   */
  getMonotonicTime(): number;
}
