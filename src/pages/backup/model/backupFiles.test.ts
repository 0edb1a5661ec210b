import { createPickedFile } from '../../../../dev/standins/pickedFile';
import { createTaskContext } from '../../../../dev/standins/taskContext';
import {
  BACKUP_OPTIONS,
  createBackupBytes,
  createPopulatedDevice,
} from '../../../../dev/testing/testBackups';
import type { TestDevice } from '../../../../dev/testing/testDevice';
import { CHUNK_BYTES, DamagedFileError, UnknownFormatError } from '../../../shared/crypto';
import { CancellationError, decodeUtf8, encodeUtf8 } from '../../../shared/lib';
import { DiskFullError } from '../../../shared/services';
import { getStorage } from '../../../shared/storage';
import { createBackupFile, importBackupFile } from './backupFiles';

let device: TestDevice;

beforeEach(async () => {
  device = await createPopulatedDevice('marker');
});

const listCache = () => device.fileSystem.listDirectory(device.fileSystem.cacheDirectory);

async function addLargeFile() {
  const { media } = (await getStorage(device)).mainStore;
  await media.writeFile('.mp3', new Uint8Array(5 * CHUNK_BYTES));
}

describe('createBackupFile', () => {
  const createBackup = (task = createTaskContext()) =>
    createBackupFile(device, BACKUP_OPTIONS, task);

  it('names the file after its local date', async () => {
    expect((await createBackup()).name).toBe('Holdall 2026-12-27.holdall');
  });

  it('leaves no name or content readable', async () => {
    expect(decodeUtf8(await createBackupBytes(device))).not.toMatch(/marker|manifest|layers/);
  });

  it('rejects before writing the content if free space is short', async () => {
    jest.spyOn(device.fileSystem, 'getFreeBytes').mockResolvedValue(1000);
    await expect(createBackup()).rejects.toThrow(DiskFullError);
    expect(await listCache()).toEqual([]);
  });

  it('deletes the partial file when the disk fills up', async () => {
    await addLargeFile();
    device.fileSystem.onBeforeChange = (change, path) => {
      const sizeBytes = device.fileSystem.entries.get(path)?.length ?? 0;
      if (change === 'write' && sizeBytes > CHUNK_BYTES) throw new DiskFullError(path);
    };
    await expect(createBackup()).rejects.toThrow(DiskFullError);
    expect(await listCache()).toEqual([]);
  });

  it('deletes the partial file when cancelled', async () => {
    await addLargeFile();
    const controller = new AbortController();
    const task = { signal: controller.signal, reportProgress: () => controller.abort() };
    await expect(createBackup(task)).rejects.toThrow(CancellationError);
    expect(await listCache()).toEqual([]);
  });

  it('fails if a media file cannot be read', async () => {
    jest.spyOn(device.fileSystem, 'readRange').mockRejectedValueOnce(new Error('EIO'));
    await expect(createBackup()).rejects.toThrow('EIO');
  });

  it('fails if the file does not read back as it was written', async () => {
    const { fileSystem } = device;
    const appendFile = fileSystem.appendFile.bind(fileSystem);
    jest
      .spyOn(fileSystem, 'appendFile')
      .mockImplementationOnce(appendFile)
      .mockImplementationOnce((path, bytes) => appendFile(path, bytes.subarray(1)));
    await expect(createBackup()).rejects.toThrow(DamagedFileError);
    expect(await listCache()).toEqual([]);
  });
});

describe('importBackupFile', () => {
  const createFile = (text: string) =>
    createPickedFile(device.fileSystem, { name: 'picked', bytes: encodeUtf8(text) });

  it.each(['', '%PDF-1.7'])('rejects content %j without keeping a copy', async text => {
    const file = { ...createFile(text), release: jest.fn() };
    await expect(importBackupFile(device.fileSystem, file)).rejects.toThrow(UnknownFormatError);
    expect(await listCache()).toEqual([]);
    expect(file.release).toHaveBeenCalled();
  });

  it('does not start to copy a file that cannot fit', async () => {
    jest.spyOn(device.fileSystem, 'getFreeBytes').mockResolvedValue(1e9);
    const file = { ...createFile(''), sizeBytes: 5e9, copyTo: jest.fn() };
    await expect(importBackupFile(device.fileSystem, file)).rejects.toThrow(DiskFullError);
    expect(file.copyTo).not.toHaveBeenCalled();
  });
});
