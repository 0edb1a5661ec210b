export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Locks can overlap. */
  acquireLock(): () => void;
}
