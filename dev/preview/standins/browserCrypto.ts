import { chacha20poly1305 } from '@noble/ciphers/chacha';
import { hkdf } from '@noble/hashes/hkdf';
import { sha256 } from '@noble/hashes/sha2';
import { randomBytes } from '@noble/hashes/utils';
import type { Crypto } from '../../../src/shared/services';
import { computeArgon2id } from '../../standins/wasmArgon2id';

export const browserCrypto: Crypto = {
  generateRandomBytes: async byteCount => randomBytes(byteCount),
  computeSha256: async bytes => sha256(bytes),
  computeHkdf: async ({ key, salt, info, byteCount }) => hkdf(sha256, key, salt, info, byteCount),
  computeArgon2id,
  encryptChunk: async (key, nonce, plaintext) => chacha20poly1305(key, nonce).encrypt(plaintext),
  async decryptChunk(key, nonce, ciphertext) {
    try {
      return chacha20poly1305(key, nonce).decrypt(ciphertext);
    } catch (error) {
      if (String(error).includes('invalid tag')) return null;
      throw error;
    }
  },
};
