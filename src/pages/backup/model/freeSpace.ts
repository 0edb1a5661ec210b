import { DiskFullError, type FileSystem } from '../../../shared/services';

/** Covers archive headers and SQLite's journal, and leaves the phone room to keep working. */
const RESERVED_BYTES = 50_000_000;

export async function checkFreeSpace(fileSystem: FileSystem, requiredBytes: number): Promise<void> {
  const availableBytes = (await fileSystem.getFreeBytes()) - RESERVED_BYTES;
  if (requiredBytes > availableBytes) {
    throw new DiskFullError(
      `requiredBytes ${requiredBytes} exceeds availableBytes ${availableBytes}`,
    );
  }
}
