export type BookFailureReason =
  'unsupported' | 'damaged' | 'drm' | 'unpacksTooLarge' | 'unsafePath';

/** A file cannot be imported or read as a book. */
export class BookError extends Error {
  constructor(
    readonly reason: BookFailureReason,
    message: string,
  ) {
    super(message);
  }
}
