import { checkEncryptedFormat, openFileSource } from '../../../shared/crypto';
import { formatLocalDate, getDirectoryName, type TaskContext } from '../../../shared/lib';
import type { FileSystem, PickedFile } from '../../../shared/services';
import { createTemporaryDirectory } from '../../../shared/storage';
import type { BackupFile, BackupServices } from './backupFormat';
import { checkFreeSpace } from './freeSpace';
import { verifyBackup } from './readBackup';
import { writeBackup, type BackupOptions } from './writeBackup';

interface BackupTask extends TaskContext {
  /** Progress starts again from zero after this call. */
  onVerificationStart?: () => void;
}

/** The file gets its final name only after all of it has been read back. */
export async function createBackupFile(
  services: BackupServices,
  options: BackupOptions,
  task: BackupTask,
): Promise<BackupFile> {
  const { fileSystem } = services;
  const directory = await createTemporaryDirectory(fileSystem);
  const name = `Holdall ${formatLocalDate(options.createdAt)}.holdall`;
  const path = `${directory}/${name}`;
  const unverifiedPath = `${directory}/unverified`;
  try {
    await writeBackup(services, unverifiedPath, options, task);
    task.onVerificationStart?.();
    await verifyBackup(services, { path: unverifiedPath, passphrase: options.passphrase }, task);
    await fileSystem.moveFile(unverifiedPath, path);
    return { path, name, sizeBytes: await fileSystem.getFileSize(path) };
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  }
}

/** Works on a copy, because a document provider need not support reading at an offset. */
export async function importBackupFile(
  fileSystem: FileSystem,
  pickedFile: PickedFile,
): Promise<BackupFile> {
  const directory = await createTemporaryDirectory(fileSystem);
  const path = `${directory}/backup`;
  try {
    await checkFreeSpace(fileSystem, pickedFile.sizeBytes ?? 0);
    await pickedFile.copyTo(path);
    const source = await openFileSource(fileSystem, path);
    await checkEncryptedFormat(source);
    return { path, name: pickedFile.name, sizeBytes: source.sizeBytes };
  } catch (error) {
    await fileSystem.deletePath(directory);
    throw error;
  } finally {
    await pickedFile.release();
  }
}

/** Never rejects: the next launch deletes whatever remains. */
export async function discardBackupFile(fileSystem: FileSystem, file: BackupFile): Promise<void> {
  await Promise.allSettled([fileSystem.deletePath(getDirectoryName(file.path))]);
}
