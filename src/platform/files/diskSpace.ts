import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { DiskFullError } from '../../shared/services';
import { getErrorCode, getErrorText } from '../nativeError';

// NSFileWriteOutOfSpaceError and ENOSPC, as react-native-fs formats them.
const IOS_DISK_FULL_CODES: unknown[] = ['NSCocoaErrorDomain:640', 'NSPOSIXErrorDomain:28'];
// File systems refuse writes before the reported free space reaches zero.
const RESERVED_SPACE_BYTES = 16 * 1024 * 1024;

export async function getFreeBytes(): Promise<number> {
  return (await getFSInfo()).freeSpace;
}

async function isDiskFull(error: unknown, byteCount: number): Promise<boolean> {
  if (IOS_DISK_FULL_CODES.includes(getErrorCode(error))) return true;
  if (getErrorText(error).includes('ENOSPC')) return true;
  // The cause is discarded by writeFile and appendFile on iOS, and by mkdir on Android.
  return (await getFreeBytes()) < byteCount + RESERVED_SPACE_BYTES;
}

/** Awaits `write`, and converts a failure for lack of space to `DiskFullError`. */
export async function mapDiskFullError<T>(write: Promise<T>, byteCount = 0): Promise<T> {
  try {
    return await write;
  } catch (error) {
    throw (await isDiskFull(error, byteCount)) ? new DiskFullError(getErrorText(error)) : error;
  }
}
