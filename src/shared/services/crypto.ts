/** Length of the Poly1305 tag that ends every ciphertext. */
export const AUTH_TAG_BYTES = 16;

export interface HkdfParameters {
  key: Uint8Array;
  salt: Uint8Array;
  info: Uint8Array;
  byteCount: number;
}

export interface Argon2Parameters {
  password: Uint8Array;
  salt: Uint8Array;
  memoryKib: number;
  passCount: number;
  parallelism: number;
  byteCount: number;
}

/** Primitives only. The file format and its parameters are in `shared/crypto`. */
export interface Crypto {
  generateRandomBytes(byteCount: number): Promise<Uint8Array>;
  computeSha256(bytes: Uint8Array): Promise<Uint8Array>;
  /** HKDF-SHA256 (RFC 5869). */
  computeHkdf(parameters: HkdfParameters): Promise<Uint8Array>;
  /** Argon2id 1.3 (RFC 9106). `password` must not be empty. */
  computeArgon2id(parameters: Argon2Parameters): Promise<Uint8Array>;
  /** ChaCha20-Poly1305 (RFC 8439). Returns the ciphertext followed by its tag. */
  encryptChunk(key: Uint8Array, nonce: Uint8Array, plaintext: Uint8Array): Promise<Uint8Array>;
  /** Returns null if authentication fails. `ciphertext` must be at least `AUTH_TAG_BYTES` long. */
  decryptChunk(
    key: Uint8Array,
    nonce: Uint8Array,
    ciphertext: Uint8Array,
  ): Promise<Uint8Array | null>;
}
