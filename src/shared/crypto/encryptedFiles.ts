import noop from 'lodash-es/noop';
import type { Crypto, FileSystem, Services } from '../services';
import {
  concatenateBytes,
  createChunkReader,
  createMemorySource,
  openFileSource,
  pipeChunks,
  readAllChunks,
  type ChunkWriter,
} from './byteStreams';
import { openEncryptedStream, writeEncryptedStream } from './encryptedStreams';
import type { EncryptionContext } from './header';

type EncryptionServices = Pick<Services, 'crypto' | 'fileSystem'>;

export async function encryptBytes(
  crypto: Crypto,
  context: EncryptionContext,
  plaintext: Uint8Array,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  async function collectChunk(chunk: Uint8Array): Promise<void> {
    chunks.push(chunk);
  }

  await writeEncryptedStream(crypto, context, collectChunk, writeChunk => writeChunk(plaintext));
  return concatenateBytes(chunks);
}

/** Rejects with `WrongKeyError`, `DamagedFileError` or `NewerFormatError`. */
export async function decryptBytes(
  crypto: Crypto,
  context: EncryptionContext,
  ciphertext: Uint8Array,
): Promise<Uint8Array> {
  return readAllChunks(await openEncryptedStream(crypto, context, createMemorySource(ciphertext)));
}

/** Creates or replaces `path` with what `produceContent` writes, and deletes it on failure. */
export async function writeStreamedFile(
  fileSystem: FileSystem,
  path: string,
  produceContent: (writeChunk: ChunkWriter) => Promise<void>,
): Promise<void> {
  let pendingWrite = Promise.resolve();

  /** Returns once `chunk` is being written, so that the next one is computed meanwhile. */
  async function writeChunk(chunk: Uint8Array): Promise<void> {
    await pendingWrite;
    pendingWrite = fileSystem.appendFile(path, chunk);
    // The next await rethrows a failure. Until then it must not count as unhandled.
    pendingWrite.catch(noop);
  }

  try {
    await fileSystem.writeFile(path, new Uint8Array());
    await produceContent(writeChunk);
    await pendingWrite;
  } catch (error) {
    await Promise.allSettled([pendingWrite]);
    await fileSystem.deletePath(path);
    throw error;
  }
}

/** Uses constant memory. After a failure, `destinationPath` does not exist. */
export async function encryptFile(
  { crypto, fileSystem }: EncryptionServices,
  context: EncryptionContext,
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  const readPlaintext = createChunkReader(await openFileSource(fileSystem, sourcePath));
  await writeStreamedFile(fileSystem, destinationPath, writeCiphertext =>
    writeEncryptedStream(crypto, context, writeCiphertext, writePlaintext =>
      pipeChunks(readPlaintext, writePlaintext),
    ),
  );
}

/** Uses constant memory. Rejects like `decryptBytes`, and then leaves no partial plaintext. */
export async function decryptFile(
  { crypto, fileSystem }: EncryptionServices,
  context: EncryptionContext,
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  const source = await openFileSource(fileSystem, sourcePath);
  const readPlaintext = await openEncryptedStream(crypto, context, source);
  await writeStreamedFile(fileSystem, destinationPath, writePlaintext =>
    pipeChunks(readPlaintext, writePlaintext),
  );
}
