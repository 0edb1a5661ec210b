export const MAX_BOOK_BYTES = 1_000_000_000;
export const MAX_UNPACKED_BYTES = 2_000_000_000;
export const MAX_ENTRY_COUNT = 20_000;
/** An entry is held in memory while it is read. */
export const MAX_ENTRY_BYTES = 20_000_000;
/** A chapter's images reach the web view as base64 text, in one string. */
export const MAX_CHAPTER_RESOURCE_BYTES = 24_000_000;
