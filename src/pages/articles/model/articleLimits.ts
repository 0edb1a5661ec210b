export const MAX_PAGE_BYTES = 30_000_000;
/** Extraction builds a DOM on the JavaScript thread. */
export const MAX_TAG_COUNT = 200_000;
