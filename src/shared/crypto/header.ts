import { encodeUtf8 } from '../lib';
import type { Crypto } from '../services';
import { concatenateBytes } from './byteStreams';
import { DamagedFileError, NewerFormatError, UnknownFormatError, WrongKeyError } from './errors';
import { KEY_BYTES, SALT_BYTES, stretchPassphrase } from './keys';

// Layout: magic[4] version[1] salt[16] nonce[16] keyCheck[32].
const MAGIC = encodeUtf8('HOLD');
const FORMAT_VERSION = 1;
const NONCE_BYTES = 16;
const KEY_CHECK_BYTES = 32;
const VERSION_OFFSET = MAGIC.length;
const SALT_OFFSET = VERSION_OFFSET + 1;
const KEY_CHECK_OFFSET = SALT_OFFSET + SALT_BYTES + NONCE_BYTES;
export const HEADER_BYTES = KEY_CHECK_OFFSET + KEY_CHECK_BYTES;

/** Decryption needs the same three values, so one file cannot be substituted for another. */
export interface EncryptionContext {
  /** A key of `KEY_BYTES`, or a passphrase, which is stretched with the header's salt. */
  secret: Uint8Array | string;
  /** The kind of file, such as 'backup'. */
  purpose: string;
  /** Distinguishes the files of one purpose. May be empty. */
  fileId: string;
}

/** Takes the same time wherever the first difference lies. */
function areBytesEqual(first: Uint8Array, second: Uint8Array): boolean {
  const difference = first.reduce((bits, byte, index) => bits | (byte ^ second[index]), 0);
  return first.length === second.length && difference === 0;
}

async function deriveFileKeys(
  crypto: Crypto,
  { secret, purpose, fileId }: EncryptionContext,
  headerPrefix: Uint8Array,
): Promise<{ payloadKey: Uint8Array; keyCheck: Uint8Array }> {
  const salt = headerPrefix.slice(SALT_OFFSET, SALT_OFFSET + SALT_BYTES);
  const keyMaterial = await crypto.computeHkdf({
    key: typeof secret === 'string' ? await stretchPassphrase(crypto, secret, salt) : secret,
    salt: headerPrefix,
    info: encodeUtf8(`${purpose}\0${fileId}`),
    byteCount: KEY_BYTES + KEY_CHECK_BYTES,
  });
  return { payloadKey: keyMaterial.slice(0, KEY_BYTES), keyCheck: keyMaterial.slice(KEY_BYTES) };
}

export async function createHeader(
  crypto: Crypto,
  context: EncryptionContext,
): Promise<{ header: Uint8Array; payloadKey: Uint8Array }> {
  const saltAndNonce = await crypto.generateRandomBytes(SALT_BYTES + NONCE_BYTES);
  const headerPrefix = concatenateBytes([MAGIC, Uint8Array.of(FORMAT_VERSION), saltAndNonce]);
  const { payloadKey, keyCheck } = await deriveFileKeys(crypto, context, headerPrefix);
  return { header: concatenateBytes([headerPrefix, keyCheck]), payloadKey };
}

/** Runs the checks that need no secret. */
export function validateHeader(header: Uint8Array): void {
  if (!areBytesEqual(header.subarray(0, MAGIC.length), MAGIC)) {
    throw new UnknownFormatError('header does not start with the magic bytes');
  }
  const version = header[VERSION_OFFSET];
  if (version > FORMAT_VERSION) {
    throw new NewerFormatError(`version ${version} exceeds ${FORMAT_VERSION}`);
  }
  if (version !== FORMAT_VERSION || header.length !== HEADER_BYTES) {
    throw new DamagedFileError(`header has version ${version} and length ${header.length}`);
  }
}

export async function derivePayloadKey(
  crypto: Crypto,
  context: EncryptionContext,
  header: Uint8Array,
): Promise<Uint8Array> {
  validateHeader(header);
  const headerPrefix = header.slice(0, KEY_CHECK_OFFSET);
  const { payloadKey, keyCheck } = await deriveFileKeys(crypto, context, headerPrefix);
  if (!areBytesEqual(keyCheck, header.subarray(KEY_CHECK_OFFSET))) {
    throw new WrongKeyError(`keyCheck does not match for purpose ${context.purpose}`);
  }
  return payloadKey;
}
