import { createTaskContext } from '../../../../dev/standins/taskContext';
import { BACKUP_SOURCE, createBackupBytes } from '../../../../dev/testing/testBackups';
import { createTestDevice } from '../../../../dev/testing/testDevice';
import { OTHER_PIN, TEST_LAYER_KEY, TEST_PIN } from '../../../../dev/testSecrets';
import { createVault, openVault, verifyPin } from '../../../entities/vault';
import { decodeUtf8, encodeUtf8 } from '../../../shared/lib';
import { getStorage, type AppStorage, type DataStore } from '../../../shared/storage';
import { createPickedFile } from '../../../../dev/standins/pickedFile';
import { importDocument } from '../../../entities/document';
import { openLayer } from '../../layers/model/layerStore';
import { restoreBackup } from './restoreBackup';

const oldDevice = createTestDevice();
const newDevice = createTestDevice();
let vaultKey: Uint8Array;
let restoredStorage: AppStorage;

function addDocument(store: DataStore, text: string) {
  const file = createPickedFile(oldDevice.fileSystem, { name: 'a.txt', bytes: encodeUtf8(text) });
  return importDocument(oldDevice, store, file);
}

async function readDocument({ database, media }: DataStore) {
  const [{ path }] = await database.query<{ path: string }>('SELECT path FROM documents');
  return decodeUtf8(await media.readFile(path));
}

beforeAll(async () => {
  const storage = await getStorage(oldDevice);
  vaultKey = await createVault(oldDevice, storage, TEST_PIN);
  await addDocument(await openVault(oldDevice, storage, vaultKey), 'vault text');
  await addDocument(await openLayer(oldDevice, storage, TEST_LAYER_KEY), 'layer text');
  await newDevice.fileSystem.writeFile(BACKUP_SOURCE.path, await createBackupBytes(oldDevice));
  restoredStorage = await restoreBackup(newDevice, BACKUP_SOURCE, createTaskContext());
});

it("releases the restored Vault's key only for its PIN", async () => {
  expect(await verifyPin(newDevice, restoredStorage, OTHER_PIN)).toBe('incorrect');
  expect(await verifyPin(newDevice, restoredStorage, TEST_PIN)).toEqual(vaultKey);
});

it("restores the Vault's documents", async () => {
  const vault = await openVault(newDevice, restoredStorage, vaultKey);
  expect(await readDocument(vault)).toBe('vault text');
});

it('opens a restored layer with its key', async () => {
  const layer = await openLayer(newDevice, restoredStorage, TEST_LAYER_KEY);
  expect(await readDocument(layer)).toBe('layer text');
});
