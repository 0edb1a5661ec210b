import type * as NodeCrypto from 'node:crypto';
import type * as HashWasm from 'hash-wasm';
import { nodeCrypto } from '../../dev/node/nodeCrypto';
import { browserCrypto } from '../../dev/preview/standins/browserCrypto';
import { encodeUtf8 } from '../shared/lib';
import { crypto as phoneCrypto } from './crypto';

type Argon2Options = Record<'message' | 'nonce', Uint8Array> &
  Record<'memory' | 'passes' | 'parallelism' | 'tagLength', number>;

const TAG_MISMATCH_MESSAGE = 'Cipher.final(...): ChaCha20Poly1305Cipher: Failed to finalize: error';
let mockFinalErrorMessage: string;

// The library copies Node's API, except for Argon2, HKDF's return type and the text of its errors.
jest.mock('react-native-quick-crypto', () => {
  const library = jest.requireActual<typeof NodeCrypto>('node:crypto');
  const { argon2id } = jest.requireActual<typeof HashWasm>('hash-wasm');
  return {
    ...library,
    Buffer,
    hkdfSync: (...parameters: Parameters<typeof library.hkdfSync>) =>
      Buffer.from(library.hkdfSync(...parameters)),
    createDecipheriv(name: string, key: Uint8Array, nonce: Uint8Array) {
      const decipher = library.createDecipheriv(name, key, nonce);
      const finalizeCipher = decipher.final.bind(decipher);
      return Object.assign(decipher, {
        final() {
          try {
            return finalizeCipher();
          } catch {
            throw new Error(mockFinalErrorMessage);
          }
        },
      });
    },
    argon2(_name: string, options: Argon2Options, callback: (...results: unknown[]) => void) {
      argon2id({
        password: options.message,
        salt: options.nonce,
        memorySize: options.memory,
        iterations: options.passes,
        parallelism: options.parallelism,
        hashLength: options.tagLength,
        outputType: 'binary',
      }).then(hash => callback(null, Buffer.from(hash)), callback);
    },
  };
});

const decodeHex = (hex: string) => new Uint8Array(Buffer.from(hex, 'hex'));

// Computed with libsodium's crypto_aead_chacha20poly1305_ietf_encrypt.
const KEY = new Uint8Array(32).fill(1);
const NONCE = new Uint8Array(12).fill(2);
const CIPHER_VECTORS = [
  { text: 'Holdall', ciphertext: decodeHex('ae739e4aeccf84a9aa12f657638b7c5caee26ed3a76825') },
  { text: '', ciphertext: decodeHex('4ebab2606660ea136cf45bee10bbcd8b') },
];

beforeEach(() => {
  mockFinalErrorMessage = TAG_MISMATCH_MESSAGE;
});

describe.each([
  ['phone adapter', phoneCrypto],
  ['Node stand-in', nodeCrypto],
  ['browser stand-in', browserCrypto],
])('%s', (_name, crypto) => {
  it('matches the SHA-256 example of FIPS 180', async () => {
    expect(await crypto.computeSha256(encodeUtf8('abc'))).toEqual(
      decodeHex('ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'),
    );
  });

  it('matches HKDF test case 1 of RFC 5869', async () => {
    const output = await crypto.computeHkdf({
      key: new Uint8Array(22).fill(0x0b),
      salt: decodeHex('000102030405060708090a0b0c'),
      info: decodeHex('f0f1f2f3f4f5f6f7f8f9'),
      byteCount: 42,
    });
    expect(output).toEqual(
      decodeHex(
        '3cb25f25faacd57a90434f64d0362f2a2d2d0a90cf1a5a4c5db02d56ecc4c5bf34007208d5b887185865',
      ),
    );
  });

  it('matches an Argon2id vector of the reference implementation', async () => {
    const hash = await crypto.computeArgon2id({
      password: encodeUtf8('password'),
      salt: encodeUtf8('somesalt'),
      memoryKib: 256,
      passCount: 2,
      parallelism: 1,
      byteCount: 32,
    });
    expect(hash).toEqual(
      decodeHex('9dfeb910e80bad0311fee20f9c0e2b12c17987b4cac90c2ef54d5b3021c68bfe'),
    );
  });

  it.each(CIPHER_VECTORS)('encrypts "$text" as libsodium does', async ({ text, ciphertext }) => {
    expect(await crypto.encryptChunk(KEY, NONCE, encodeUtf8(text))).toEqual(ciphertext);
  });

  it.each(CIPHER_VECTORS)('decrypts "$text" from libsodium', async ({ text, ciphertext }) => {
    expect(await crypto.decryptChunk(KEY, NONCE, ciphertext)).toEqual(encodeUtf8(text));
  });

  it('returns null for a wrong tag', async () => {
    expect(await crypto.decryptChunk(KEY, NONCE, new Uint8Array(20))).toBeNull();
  });

  it('generates different random bytes on each call', async () => {
    const bytes = await crypto.generateRandomBytes(32);
    expect(bytes).toHaveLength(32);
    expect(await crypto.generateRandomBytes(32)).not.toEqual(bytes);
  });
});

it('does not report another native failure as a wrong tag', async () => {
  mockFinalErrorMessage = 'Cipher context is not initialized';
  await expect(phoneCrypto.decryptChunk(KEY, NONCE, new Uint8Array(20))).rejects.toThrow(
    'not initialized',
  );
});
