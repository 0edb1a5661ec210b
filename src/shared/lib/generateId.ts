import { customAlphabet } from 'nanoid/non-secure';

// One letter case only, because ids are used as file names on case-insensitive file systems.
const ID_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 20;

/** Returns a unique record or file id. It is predictable, so it must not serve as a secret. */
export const generateId: () => string = customAlphabet(ID_ALPHABET, ID_LENGTH);
