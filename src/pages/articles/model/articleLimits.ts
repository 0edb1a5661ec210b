export const MAX_PAGE_BYTES = 30_000_000;
/** Without scripts, styles and images. Extraction builds a DOM on the JavaScript thread. */
export const MAX_MARKUP_LENGTH = 5_000_000;
