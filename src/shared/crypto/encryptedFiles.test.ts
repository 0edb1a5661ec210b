import fc from 'fast-check';
import { nodeCrypto } from '../../../dev/node/nodeCrypto';
import { MemoryFileSystem } from '../../../dev/standins/memoryFileSystem';
import { createTestCrypto } from '../../../dev/testing/testCrypto';
import { decodeUtf8, encodeUtf8 } from '../lib';
import { AUTH_TAG_BYTES } from '../services';
import { CHUNK_BYTES, concatenateBytes } from './byteStreams';
import { decryptBytes, decryptFile, encryptBytes, encryptFile } from './encryptedFiles';
import { DamagedFileError, NewerFormatError, UnknownFormatError, WrongKeyError } from './errors';
import { HEADER_BYTES } from './header';
import { getPassphraseLength } from './keys';

const crypto = createTestCrypto();
const CONTEXT = { secret: new Uint8Array(32).fill(7), purpose: 'test', fileId: 'first' };
const ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + AUTH_TAG_BYTES;
const PROPERTY_OPTIONS = { seed: 5, numRuns: 40 };

let smallFile: Uint8Array;
/** Three full chunks, so that any order of them has a valid length. */
let largeFile: Uint8Array;

beforeAll(async () => {
  smallFile = await encryptBytes(crypto, CONTEXT, encodeUtf8('marker'));
  largeFile = await encryptBytes(crypto, CONTEXT, new Uint8Array(3 * CHUNK_BYTES));
});

function flipBit(bytes: Uint8Array, bitIndex: number) {
  const copy = bytes.slice();
  copy[bitIndex >> 3] ^= 1 << (bitIndex & 7);
  return copy;
}

describe('round trip', () => {
  it.each([0, 1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 2 * CHUNK_BYTES])(
    'restores a file of %i bytes',
    async byteCount => {
      const services = { crypto, fileSystem: new MemoryFileSystem() };
      const plaintext = await crypto.generateRandomBytes(byteCount);
      await services.fileSystem.writeFile('/cache/source', plaintext);
      await encryptFile(services, CONTEXT, '/cache/source', '/cache/encrypted');
      await decryptFile(services, CONTEXT, '/cache/encrypted', '/cache/output');
      expect(Buffer.compare(await services.fileSystem.readFile('/cache/output'), plaintext)).toBe(
        0,
      );
    },
  );

  it('gives a different ciphertext each time', async () => {
    const secondFile = await encryptBytes(crypto, CONTEXT, encodeUtf8('marker'));
    expect(secondFile.slice(HEADER_BYTES)).not.toEqual(smallFile.slice(HEADER_BYTES));
  });

  it('opens a version 1 file built with other libraries, at the full Argon2id cost', async () => {
    const file = Buffer.from(
      'SE9MRAEDAwMDAwMDAwMDAwMDAwMDBAQEBAQEBAQEBAQEBAQEBMeqlC8uxMMsyv+lPperowvNnWpI1iZoO2XBfgGvImerFYfz2wE5V5uBgCvW+AXmfDBJ/Hqc92w=',
      'base64',
    );
    const context = { secret: 'correct horse', purpose: 'backup', fileId: '' };
    expect(decodeUtf8(await decryptBytes(nodeCrypto, context, file))).toBe('Holdall');
  });
});

describe('passphrases', () => {
  const encryptWith = (secret: string) =>
    encryptBytes(crypto, { ...CONTEXT, secret }, Uint8Array.of(1));

  it('accepts another Unicode form of the same passphrase', async () => {
    const context = { ...CONTEXT, secret: 'cafe\u0301 \uff11' };
    expect(await decryptBytes(crypto, context, await encryptWith('caf\u00e9 1'))).toEqual(
      Uint8Array.of(1),
    );
  });

  it('does not trim spaces', async () => {
    const decryption = decryptBytes(
      crypto,
      { ...CONTEXT, secret: 'key' },
      await encryptWith('key '),
    );
    await expect(decryption).rejects.toThrow(WrongKeyError);
  });

  it.each([
    ['🔑🔑', 2],
    ['e\u0301', 1],
    [' a ', 3],
  ])('counts %j as %i code points', (passphrase, expectedLength) => {
    expect(getPassphraseLength(passphrase)).toBe(expectedLength);
  });
});

describe('rejection', () => {
  it.each([{ secret: new Uint8Array(32) }, { purpose: 'other' }, { fileId: 'second' }])(
    'reports a wrong key for changed context %#',
    async change => {
      await expect(decryptBytes(crypto, { ...CONTEXT, ...change }, smallFile)).rejects.toThrow(
        WrongKeyError,
      );
    },
  );

  it('reports a file of another format', async () => {
    await expect(decryptBytes(crypto, CONTEXT, encodeUtf8('%PDF-1.7'))).rejects.toThrow(
      UnknownFormatError,
    );
  });

  it('reports a later format version', async () => {
    await expect(decryptBytes(crypto, CONTEXT, encodeUtf8('HOLD\x02'))).rejects.toThrow(
      NewerFormatError,
    );
  });

  it('rejects every truncation of a small file', async () => {
    for (let length = 0; length < smallFile.length; length++) {
      await expect(decryptBytes(crypto, CONTEXT, smallFile.subarray(0, length))).rejects.toThrow(
        DamagedFileError,
      );
    }
  });

  it('rejects every flipped bit of a small file, header included', async () => {
    for (let bitIndex = 0; bitIndex < smallFile.length * 8; bitIndex++) {
      await expect(decryptBytes(crypto, CONTEXT, flipBit(smallFile, bitIndex))).rejects.toThrow(
        /magic|version|keyCheck|authentication/,
      );
    }
  });

  it('rejects a multi-chunk file truncated anywhere, chunk boundaries included', async () => {
    const lengths = fc.nat(largeFile.length - 1);
    const examples = [0, 1, 2].map((count): [number] => [
      HEADER_BYTES + count * ENCRYPTED_CHUNK_BYTES,
    ]);
    const property = fc.asyncProperty(lengths, async length => {
      await expect(decryptBytes(crypto, CONTEXT, largeFile.subarray(0, length))).rejects.toThrow(
        DamagedFileError,
      );
    });
    await fc.assert(property, { ...PROPERTY_OPTIONS, examples });
  });

  it('rejects a flipped bit in any chunk', async () => {
    const bitIndexes = fc.integer({ min: HEADER_BYTES * 8, max: largeFile.length * 8 - 1 });
    const property = fc.asyncProperty(bitIndexes, async bitIndex => {
      await expect(decryptBytes(crypto, CONTEXT, flipBit(largeFile, bitIndex))).rejects.toThrow(
        DamagedFileError,
      );
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('rejects reordered, repeated or dropped chunks', async () => {
    const chunkOrders = fc.oneof(
      fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      fc.array(fc.nat(2), { maxLength: 4 }),
    );
    const property = fc.asyncProperty(chunkOrders, async chunkIndexes => {
      fc.pre(chunkIndexes.join() !== '0,1,2');
      const chunks = chunkIndexes.map(index =>
        largeFile
          .subarray(HEADER_BYTES + index * ENCRYPTED_CHUNK_BYTES)
          .subarray(0, ENCRYPTED_CHUNK_BYTES),
      );
      const file = concatenateBytes([largeFile.subarray(0, HEADER_BYTES), ...chunks]);
      await expect(decryptBytes(crypto, CONTEXT, file)).rejects.toThrow(DamagedFileError);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('rejects appended bytes', async () => {
    const file = concatenateBytes([largeFile, Uint8Array.of(0)]);
    await expect(decryptBytes(crypto, CONTEXT, file)).rejects.toThrow(DamagedFileError);
  });

  it('leaves no partial plaintext of a damaged file', async () => {
    const fileSystem = new MemoryFileSystem();
    await fileSystem.writeFile('/cache/encrypted', largeFile.subarray(0, -1));
    const decryption = decryptFile(
      { crypto, fileSystem },
      CONTEXT,
      '/cache/encrypted',
      '/cache/output',
    );
    await expect(decryption).rejects.toThrow(DamagedFileError);
    expect(await fileSystem.hasPath('/cache/output')).toBe(false);
  });
});
