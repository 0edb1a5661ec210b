import { encodeUtf8 } from '../lib';
import type { Crypto } from '../services';

export const KEY_BYTES = 32;
export const SALT_BYTES = 16;

// Fixed by format version 1. A cost read from a file would let that file exhaust the memory.
const ARGON2_COST = { memoryKib: 64 * 1024, passCount: 3, parallelism: 1 };

/** Keyboards differ in how they compose accented and full-width characters. */
function normalizePassphrase(passphrase: string): string {
  return passphrase.normalize('NFKC');
}

/** Counts the code points of the normalized `passphrase`, spaces included. */
export function getPassphraseLength(passphrase: string): number {
  return [...normalizePassphrase(passphrase)].length;
}

/** Derives a key from a non-empty `passphrase` with Argon2id, which is slow by design. */
export function stretchPassphrase(
  crypto: Crypto,
  passphrase: string,
  salt: Uint8Array,
): Promise<Uint8Array> {
  const password = encodeUtf8(normalizePassphrase(passphrase));
  return crypto.computeArgon2id({ ...ARGON2_COST, password, salt, byteCount: KEY_BYTES });
}
