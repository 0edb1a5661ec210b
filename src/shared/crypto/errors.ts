/** The header's key check does not match the secret, purpose and file id. */
export class WrongKeyError extends Error {}

/** The file is truncated, altered or malformed. */
export class DamagedFileError extends Error {}

/** The file does not start with the format's magic bytes. */
export class UnknownFormatError extends DamagedFileError {}

/** The file's format version belongs to a later release of the app. */
export class NewerFormatError extends Error {}
