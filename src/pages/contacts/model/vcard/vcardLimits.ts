/** Photos make up most of a large file. */
export const MAX_VCARD_FILE_BYTES = 64_000_000;

export const MAX_CARD_COUNT = 50_000;

export const MAX_PROPERTY_COUNT = 1_000;
