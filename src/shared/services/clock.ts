export interface Clock {
  /** Milliseconds since the Unix epoch. The user can move it in either direction. */
  getTime(): number;
}
