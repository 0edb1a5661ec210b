import { DiskFullError, type FileSystem } from '../../../shared/services';

/** Covers archive headers and SQLite's journal, and leaves the phone room to keep working. */
const RESERVED_BYTES = 50_000_000;

export class NotEnoughSpaceError extends DiskFullError {
  constructor(readonly missingBytes: number) {
    super(`Free space is short by missingBytes ${missingBytes}`);
  }
}

export async function checkFreeSpace(fileSystem: FileSystem, requiredBytes: number): Promise<void> {
  const missingBytes = requiredBytes + RESERVED_BYTES - (await fileSystem.getFreeBytes());
  if (missingBytes > 0) throw new NotEnoughSpaceError(missingBytes);
}
