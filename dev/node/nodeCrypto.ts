import { createCipheriv, createDecipheriv, createHash, hkdfSync, randomBytes } from 'node:crypto';
import { AUTH_TAG_BYTES, type Crypto } from '../../src/shared/services/crypto';
import { computeArgon2id } from '../standins/wasmArgon2id';

const CIPHER_NAME = 'chacha20-poly1305';
const CIPHER_OPTIONS = { authTagLength: AUTH_TAG_BYTES };

export const nodeCrypto: Crypto = {
  generateRandomBytes: async byteCount => new Uint8Array(randomBytes(byteCount)),
  computeSha256: async bytes => new Uint8Array(createHash('sha256').update(bytes).digest()),
  computeHkdf: async ({ key, salt, info, byteCount }) =>
    new Uint8Array(hkdfSync('sha256', key, salt, info, byteCount)),
  computeArgon2id,
  async encryptChunk(key, nonce, plaintext) {
    const cipher = createCipheriv(CIPHER_NAME, key, nonce, CIPHER_OPTIONS);
    const output = Buffer.concat([cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
    return new Uint8Array(output.buffer, output.byteOffset, output.length);
  },
  async decryptChunk(key, nonce, ciphertext) {
    const decipher = createDecipheriv(CIPHER_NAME, key, nonce, CIPHER_OPTIONS);
    decipher.setAuthTag(ciphertext.subarray(-AUTH_TAG_BYTES));
    const output = decipher.update(ciphertext.subarray(0, -AUTH_TAG_BYTES));
    try {
      decipher.final();
    } catch (error) {
      if (String(error).includes('unable to authenticate data')) return null;
      throw error;
    }
    return new Uint8Array(output.buffer, output.byteOffset, output.length);
  },
};
