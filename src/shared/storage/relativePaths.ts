// An allowlist, because the native file libraries differ in what they percent-decode.
const SAFE_SEGMENT = /^\w[\w.-]*$/;

/** True if `path` cannot lead out of the directory that it is resolved against. */
export function isSafeRelativePath(path: string): boolean {
  return path.split('/').every(segment => SAFE_SEGMENT.test(segment));
}
