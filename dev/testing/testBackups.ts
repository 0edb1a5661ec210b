import { importDocument } from '../../src/entities/document';
import { readCardSecretKey, writeCardSecretKey } from '../../src/entities/letter-card';
import { lastBackupSetting } from '../../src/entities/settings';
import { createBackupFile } from '../../src/pages/backup/model/backupFiles';
import { listBackupContent } from '../../src/pages/backup/model/listBackupContent';
import type { BackupSource } from '../../src/pages/backup/model/readBackup';
import type { BackupOptions } from '../../src/pages/backup/model/writeBackup';
import { dumpRows } from '../../src/shared/database';
import { decodeUtf8, encodeUtf8 } from '../../src/shared/lib';
import { getStorage, writeSetting } from '../../src/shared/storage';
import { createPickedFile } from '../standins/pickedFile';
import { createTaskContext } from '../standins/taskContext';
import { createTestDevice, type TestDevice } from './testDevice';

const BACKUP_SUMMARY = { createdAt: Date.UTC(2026, 11, 27), includesProtectedData: true };

export const BACKUP_OPTIONS: BackupOptions = { ...BACKUP_SUMMARY, passphrase: 'correct horse' };

export const BACKUP_SOURCE: BackupSource = {
  path: '/cache/backup',
  passphrase: BACKUP_OPTIONS.passphrase,
};

interface UserData {
  rowsJson: string;
  textByPath: Record<string, string>;
  cardSecretKey: string | null;
}

/** Returns a device whose rows, files and card key all contain `marker`. */
export async function createPopulatedDevice(marker: string): Promise<TestDevice> {
  const device = createTestDevice();
  const { fileSystem, secureStorage } = device;
  const { dataDirectory, generation, mainStore } = await getStorage(device);
  const document = { name: `${marker} document.txt`, bytes: encodeUtf8(`${marker} document`) };
  await importDocument(device, mainStore, createPickedFile(fileSystem, document));
  await writeSetting(mainStore.database, lastBackupSetting, BACKUP_SUMMARY);
  for (const name of ['vault', 'layers/first']) {
    await fileSystem.createDirectory(`${dataDirectory}/${name}`);
    await fileSystem.writeFile(`${dataDirectory}/${name}/rows`, encodeUtf8(`${marker} ${name}`));
  }
  await writeCardSecretKey(secureStorage, generation, `${marker} card key`);
  return device;
}

export async function createBackupBytes(
  device: TestDevice,
  options: Partial<BackupOptions> = {},
): Promise<Uint8Array> {
  const file = await createBackupFile(
    device,
    { ...BACKUP_OPTIONS, ...options },
    createTaskContext(),
  );
  return device.fileSystem.readFile(file.path);
}

/** Reads all that the next launch would find, on connections of its own. */
export async function readUserData(device: TestDevice): Promise<UserData> {
  const { fileSystem, secureStorage } = device;
  const { dataDirectory, generation, mainStore, metadataDatabase } = await getStorage({
    ...device,
  });
  const { files } = await listBackupContent(fileSystem, mainStore.database, dataDirectory);
  const textByPath: UserData['textByPath'] = {};
  for (const { path } of files) {
    textByPath[path] = decodeUtf8(await fileSystem.readFile(`${dataDirectory}/${path}`));
  }
  const rowsJson = decodeUtf8(await dumpRows(mainStore.database));
  await Promise.all([mainStore.database.close(), metadataDatabase.close()]);
  return {
    rowsJson,
    textByPath,
    cardSecretKey: await readCardSecretKey(secureStorage, generation),
  };
}
