// A rejection from a native module is not always an Error instance.

export function getErrorCode(error: unknown): unknown {
  return typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
}

export function getErrorText(error: unknown): string {
  return String(
    typeof error === 'object' && error !== null && 'message' in error ? error.message : error,
  );
}
