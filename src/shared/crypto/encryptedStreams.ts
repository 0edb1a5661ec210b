import { AUTH_TAG_BYTES, type Crypto } from '../services';
import { CHUNK_BYTES, type ByteSource, type ChunkReader, type ChunkWriter } from './byteStreams';
import { DamagedFileError } from './errors';
import {
  createHeader,
  derivePayloadKey,
  HEADER_BYTES,
  validateHeader,
  type EncryptionContext,
} from './header';

const ENCRYPTED_CHUNK_BYTES = CHUNK_BYTES + AUTH_TAG_BYTES;
// Holds a thumbnail, so that a small file does not allocate a whole chunk.
const INITIAL_BUFFER_BYTES = 32 * 1024;
const CHUNK_NONCE_BYTES = 12;
const FINAL_FLAG_OFFSET = CHUNK_NONCE_BYTES - 1;
const CHUNK_INDEX_OFFSET = FINAL_FLAG_OFFSET - Uint32Array.BYTES_PER_ELEMENT;

/** The STREAM construction: a moved chunk or a missing final chunk fails authentication. */
function buildChunkNonce(chunkIndex: number, isFinal: boolean): Uint8Array {
  const nonce = new Uint8Array(CHUNK_NONCE_BYTES);
  new DataView(nonce.buffer).setUint32(CHUNK_INDEX_OFFSET, chunkIndex);
  nonce[FINAL_FLAG_OFFSET] = Number(isFinal);
  return nonce;
}

function growToChunkSize(buffer: Uint8Array): Uint8Array {
  const chunkBuffer = new Uint8Array(CHUNK_BYTES);
  chunkBuffer.set(buffer);
  return chunkBuffer;
}

/** Encrypts everything that `producePlaintext` writes, holding one chunk in memory. */
export async function writeEncryptedStream(
  crypto: Crypto,
  context: EncryptionContext,
  writeCiphertext: ChunkWriter,
  producePlaintext: (writePlaintext: ChunkWriter) => Promise<void>,
): Promise<void> {
  const { header, payloadKey } = await createHeader(crypto, context);
  let buffer: Uint8Array = new Uint8Array(INITIAL_BUFFER_BYTES);
  let bufferedByteCount = 0;
  let chunkIndex = 0;

  async function flushBuffer(isFinal: boolean): Promise<void> {
    const nonce = buildChunkNonce(chunkIndex++, isFinal);
    const plaintext = buffer.subarray(0, bufferedByteCount);
    await writeCiphertext(await crypto.encryptChunk(payloadKey, nonce, plaintext));
    bufferedByteCount = 0;
  }

  await writeCiphertext(header);
  await producePlaintext(async bytes => {
    let offset = 0;
    while (offset < bytes.length) {
      // A full buffer waits for more input, because until then it may be the final chunk.
      if (bufferedByteCount === CHUNK_BYTES) await flushBuffer(false);
      const segment = bytes.subarray(offset, offset + CHUNK_BYTES - bufferedByteCount);
      if (bufferedByteCount + segment.length > buffer.length) buffer = growToChunkSize(buffer);
      buffer.set(segment, bufferedByteCount);
      bufferedByteCount += segment.length;
      offset += segment.length;
    }
  });
  await flushBuffer(true);
}

/** Rejects unless `source` starts with a header that this release can read. Needs no secret. */
export async function checkEncryptedFormat(source: ByteSource): Promise<void> {
  validateHeader(await source.readRange(0, HEADER_BYTES));
}

/** Checks the key, and returns a reader that gives only authenticated plaintext. */
export async function openEncryptedStream(
  crypto: Crypto,
  context: EncryptionContext,
  source: ByteSource,
): Promise<ChunkReader> {
  const header = await source.readRange(0, HEADER_BYTES);
  const payloadKey = await derivePayloadKey(crypto, context, header);
  const bodyBytes = source.sizeBytes - HEADER_BYTES;
  // Even an empty plaintext has a final chunk.
  const chunkCount = Math.max(1, Math.ceil(bodyBytes / ENCRYPTED_CHUNK_BYTES));
  let nextChunkIndex = 0;

  async function readChunk(chunkIndex: number): Promise<Uint8Array> {
    const offset = HEADER_BYTES + chunkIndex * ENCRYPTED_CHUNK_BYTES;
    const ciphertext = await source.readRange(offset, ENCRYPTED_CHUNK_BYTES);
    if (ciphertext.length < AUTH_TAG_BYTES) {
      throw new DamagedFileError(`chunkIndex ${chunkIndex} is shorter than its tag`);
    }
    const nonce = buildChunkNonce(chunkIndex, chunkIndex === chunkCount - 1);
    const plaintext = await crypto.decryptChunk(payloadKey, nonce, ciphertext);
    if (!plaintext) throw new DamagedFileError(`chunkIndex ${chunkIndex} failed authentication`);
    return plaintext;
  }

  return async () => (nextChunkIndex < chunkCount ? readChunk(nextChunkIndex++) : null);
}
