import noop from 'lodash-es/noop';
import { pipeline, pipelinePromise, Readable } from 'streamx';
import { extract, pack } from 'tar-stream';
import {
  DamagedFileError,
  pipeChunks,
  type ChunkReader,
  type ChunkWriter,
} from '../../../shared/crypto';

/** A regular file in an archive. */
export interface ArchiveEntry {
  name: string;
  sizeBytes: number;
  readChunk: ChunkReader;
}

/** Returns the next entry, or null at the end. The previous entry must have been read to its end. */
export type EntryReader = () => Promise<ArchiveEntry | null>;

export type EntryWriter = (entry: ArchiveEntry) => Promise<void>;

function createReadable(readChunk: ChunkReader): Readable {
  return new Readable({
    read(callback) {
      readChunk().then(chunk => {
        this.push(chunk);
        callback(null);
      }, callback);
    },
  });
}

function createStreamReader(stream: Readable): ChunkReader {
  const chunks = stream[Symbol.asyncIterator]();
  return async () => {
    const { value } = await chunks.next();
    return value instanceof Uint8Array ? value : null;
  };
}

/** Writes a tar archive of the entries that `produceEntries` gives, in constant memory. */
export async function writeArchive(
  writeChunk: ChunkWriter,
  produceEntries: (writeEntry: EntryWriter) => Promise<void>,
): Promise<void> {
  const archive = pack();
  const readArchiveChunk = createStreamReader(archive);
  const production = produceEntries(async ({ name, sizeBytes, readChunk }) => {
    await pipelinePromise(createReadable(readChunk), archive.entry({ name, size: sizeBytes }));
  }).then(
    () => archive.finalize(),
    error => archive.destroy(error),
  );

  try {
    await pipeChunks(readArchiveChunk, writeChunk);
  } finally {
    archive.destroy();
    await production;
  }
}

/** The reader passed to `consumeEntries` gives null only after `readChunk` has reached its end. */
export async function readArchive<Result>(
  readChunk: ChunkReader,
  consumeEntries: (readEntry: EntryReader) => Promise<Result>,
): Promise<Result> {
  const archive = extract();
  const entries = archive[Symbol.asyncIterator]();
  // An error destroys `archive`, and so reaches `consumeEntries` through its readers.
  pipeline(createReadable(readChunk), archive, noop);

  try {
    return await consumeEntries(async () => {
      const result = await entries.next();
      if (result.done) return null;
      const { name, size, type } = result.value.header;
      if (type !== 'file') throw new DamagedFileError(`Entry name ${name} has type ${type}`);
      return { name, sizeBytes: size, readChunk: createStreamReader(result.value) };
    });
  } finally {
    archive.destroy();
  }
}
