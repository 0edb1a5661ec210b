import { fromByteArray } from 'base64-js';
import type { FileSystem, Services } from '../../../shared/services';

const RANGE_COUNT = 8;
const RANGE_BYTES = 65_536;

async function readSample(
  fileSystem: FileSystem,
  path: string,
  sizeBytes: number,
): Promise<Uint8Array> {
  if (sizeBytes <= RANGE_COUNT * RANGE_BYTES) return fileSystem.readFile(path);
  const sample = new Uint8Array(RANGE_COUNT * RANGE_BYTES);
  for (let rangeIndex = 0; rangeIndex < RANGE_COUNT; rangeIndex++) {
    const offset = Math.floor(((sizeBytes - RANGE_BYTES) * rangeIndex) / (RANGE_COUNT - 1));
    sample.set(await fileSystem.readRange(path, offset, RANGE_BYTES), rangeIndex * RANGE_BYTES);
  }
  return sample;
}

/**
 * Identifies a file for duplicate detection by its size and the SHA-256 of at most 512 KiB: all of
 * a small file, or evenly spaced ranges that include both ends. It is not an integrity check.
 */
export async function computeFileFingerprint(
  { crypto, fileSystem }: Pick<Services, 'crypto' | 'fileSystem'>,
  absolutePath: string,
): Promise<string> {
  const sizeBytes = await fileSystem.getFileSize(absolutePath);
  const digest = await crypto.computeSha256(await readSample(fileSystem, absolutePath, sizeBytes));
  return `${sizeBytes}:${fromByteArray(digest)}`;
}
