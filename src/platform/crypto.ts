import type * as QuickCrypto from 'react-native-quick-crypto';
import { AUTH_TAG_BYTES, type Crypto } from '../shared/services';
import { getErrorText } from './nativeError';

const CIPHER_NAME = 'chacha20-poly1305';
// The text with which ChaCha20Poly1305Cipher.cpp reports a tag mismatch. It has no error code.
const TAG_MISMATCH_TEXT = 'Failed to finalize';

function loadLibrary(): Promise<typeof QuickCrypto> {
  return import('react-native-quick-crypto');
}

/** The library returns `Buffer`s, whose `slice` does not copy and whose JSON form differs. */
function unwrapBuffer({ buffer, byteOffset, byteLength }: ArrayBufferView): Uint8Array {
  return new Uint8Array(buffer, byteOffset, byteLength);
}

export const crypto: Crypto = {
  async generateRandomBytes(byteCount) {
    const { randomBytes } = await loadLibrary();
    return unwrapBuffer(randomBytes(byteCount));
  },
  async computeSha256(bytes) {
    const { createHash } = await loadLibrary();
    return unwrapBuffer(createHash('sha256').update(bytes).digest());
  },
  async computeHkdf({ key, salt, info, byteCount }) {
    const { hkdfSync } = await loadLibrary();
    return unwrapBuffer(hkdfSync('sha256', key, salt, info, byteCount));
  },
  async computeArgon2id({ password, salt, memoryKib, passCount, parallelism, byteCount }) {
    const { argon2 } = await loadLibrary();
    const parameters = {
      message: password,
      nonce: salt,
      memory: memoryKib,
      passes: passCount,
      parallelism,
      tagLength: byteCount,
    };
    // The callback form runs off the JavaScript thread.
    return new Promise((resolve, reject) => {
      argon2('argon2id', parameters, (error, hash) =>
        error ? reject(error) : resolve(unwrapBuffer(hash)),
      );
    });
  },
  async encryptChunk(key, nonce, plaintext) {
    const { createCipheriv } = await loadLibrary();
    const cipher = createCipheriv(CIPHER_NAME, key, nonce);
    const ciphertext = new Uint8Array(plaintext.length + AUTH_TAG_BYTES);
    ciphertext.set(cipher.update(plaintext));
    cipher.final();
    ciphertext.set(cipher.getAuthTag(), plaintext.length);
    return ciphertext;
  },
  async decryptChunk(key, nonce, ciphertext) {
    const { Buffer, createDecipheriv } = await loadLibrary();
    const decipher = createDecipheriv(CIPHER_NAME, key, nonce);
    decipher.setAuthTag(Buffer.from(ciphertext.subarray(-AUTH_TAG_BYTES)));
    const plaintext = decipher.update(ciphertext.subarray(0, -AUTH_TAG_BYTES));
    try {
      decipher.final();
    } catch (error) {
      if (getErrorText(error).includes(TAG_MISMATCH_TEXT)) return null;
      throw error;
    }
    return unwrapBuffer(plaintext);
  },
};
