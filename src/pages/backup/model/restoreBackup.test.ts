import fc from 'fast-check';
import { pack, type Header } from 'tar-stream';
import { createOriginalPhoto } from '../../../../dev/standins/pickedFile';
import { createTaskContext } from '../../../../dev/standins/taskContext';
import {
  BACKUP_SOURCE,
  createBackupBytes,
  createPopulatedDevice,
  readUserData,
} from '../../../../dev/testing/testBackups';
import type { TestDevice } from '../../../../dev/testing/testDevice';
import { loadHeicPhoto } from '../../../../dev/testing/testPhotos';
import { importPhoto } from '../../../entities/document';
import { readCardSecretKey } from '../../../entities/letter-card';
import {
  CHUNK_BYTES,
  concatenateBytes,
  DamagedFileError,
  encryptBytes,
  WrongKeyError,
} from '../../../shared/crypto';
import { HEADER_BYTES } from '../../../shared/crypto/header';
import { LATEST_SCHEMA_VERSION, NewerSchemaError } from '../../../shared/database';
import { CancellationError } from '../../../shared/lib';
import { DiskFullError } from '../../../shared/services';
import { getStorage, readMetadata, writeMetadata } from '../../../shared/storage';
import { buildEncryptionContext, type Manifest } from './backupFormat';
import { deleteInactiveGenerations } from './deleteInactiveGenerations';
import { inspectBackup, restoreBackup } from './restoreBackup';

type RawEntry = Pick<Header, 'name'> & Partial<Header> & { content?: string };

let sourceDevice: TestDevice;
let backupBytes: Uint8Array;
let device: TestDevice;

beforeAll(async () => {
  sourceDevice = await createPopulatedDevice('new');
  const { media } = (await getStorage(sourceDevice)).mainStore;
  await media.writeFile('', new Uint8Array());
  await media.writeFile(
    '.mp3',
    new Uint8Array(2.5 * CHUNK_BYTES).map((_, index) => 32 + (index % 89)),
  );
  await media.writeFile('.tar', await buildArchive([{ name: 'nested', content: 'text' }]));
  await sourceDevice.secureStorage.setItem('entitlement', 'owned');
  backupBytes = await createBackupBytes(sourceDevice);
});

beforeEach(async () => {
  device = await createPopulatedDevice('old');
  await device.fileSystem.writeFile(BACKUP_SOURCE.path, backupBytes);
});

async function restoreBytes(bytes: Uint8Array, task = createTaskContext()) {
  await device.fileSystem.writeFile(BACKUP_SOURCE.path, bytes);
  return restoreBackup(device, BACKUP_SOURCE, task);
}

const listPaths = () => [...device.fileSystem.entries.keys()];

async function buildArchive(entries: RawEntry[]) {
  const archive = pack();
  for (const { content = '', ...header } of entries) archive.entry(header, content);
  archive.finalize();
  const chunks: Uint8Array[] = [];
  for await (const chunk of archive) if (chunk instanceof Uint8Array) chunks.push(chunk);
  return concatenateBytes(chunks);
}

async function buildBackup(entries: RawEntry[]) {
  const context = buildEncryptionContext(BACKUP_SOURCE.passphrase);
  return encryptBytes(device.crypto, context, await buildArchive(entries));
}

function buildManifestEntry(schemaVersion = 1): RawEntry {
  const manifest: Manifest = {
    schemaVersion,
    createdAt: 0,
    totalBytes: 0,
    includesProtectedData: true,
    cardSecretKey: null,
  };
  return { name: 'manifest.json', content: JSON.stringify(manifest) };
}

describe('inspectBackup', () => {
  it('rejects a wrong key without writing anything', async () => {
    device.fileSystem.onBeforeChange = jest.fn();
    const source = { ...BACKUP_SOURCE, passphrase: 'incorrect horse' };
    await expect(inspectBackup(device, source)).rejects.toThrow(WrongKeyError);
    expect(device.fileSystem.onBeforeChange).not.toHaveBeenCalled();
  });

  it('rejects a backup from a later release', async () => {
    const bytes = await buildBackup([buildManifestEntry(LATEST_SCHEMA_VERSION + 1)]);
    await device.fileSystem.writeFile(BACKUP_SOURCE.path, bytes);
    await expect(inspectBackup(device, BACKUP_SOURCE)).rejects.toThrow(NewerSchemaError);
  });

  it('rejects a backup that exceeds the free space', async () => {
    jest.spyOn(device.fileSystem, 'getFreeBytes').mockResolvedValue(CHUNK_BYTES);
    await expect(inspectBackup(device, BACKUP_SOURCE)).rejects.toThrow(DiskFullError);
  });
});

describe('a successful restore', () => {
  it('replaces every row, file and key', async () => {
    await restoreBytes(backupBytes);
    expect(await readUserData(device)).toEqual(await readUserData(sourceDevice));
  });

  it('carries a directory that no tool has registered', async () => {
    const { dataDirectory } = await getStorage(device);
    await device.fileSystem.createDirectory(`${dataDirectory}/future/tool`);
    await device.fileSystem.writeFile(`${dataDirectory}/future/tool/file`, Uint8Array.of(1));
    const storage = await restoreBytes(await createBackupBytes(device));
    expect(await storage.mainStore.media.readFile('future/tool/file')).toEqual(Uint8Array.of(1));
  });

  it('gives background handlers the new storage', async () => {
    const storage = await restoreBytes(backupBytes);
    expect(await getStorage(device)).toBe(storage);
  });

  it('does not transfer the entitlement', async () => {
    await restoreBytes(backupBytes);
    expect(await device.secureStorage.getItem('entitlement')).toBeNull();
  });

  it("keeps the installation's metadata", async () => {
    await writeMetadata((await getStorage(device)).metadataDatabase, 'failureCount', '7');
    const { metadataDatabase } = await restoreBytes(backupBytes);
    expect(await readMetadata(metadataDatabase, 'failureCount')).toBe('7');
  });

  it('leaves nothing of the replaced generation after the clean-up', async () => {
    await restoreBytes(backupBytes);
    await deleteInactiveGenerations(device);
    expect(await device.fileSystem.hasPath('/storage/data/1')).toBe(false);
    expect(await readCardSecretKey(device.secureStorage, '1')).toBeNull();
  });

  it('has no Vault, Files or Images if the backup was made without the PIN', async () => {
    const photo = createOriginalPhoto(device.fileSystem, await loadHeicPhoto());
    await importPhoto(device, (await getStorage(device)).mainStore, photo);
    await restoreBytes(await createBackupBytes(device, { includesProtectedData: false }));
    expect(await readUserData(device)).toEqual({
      rowsJson: expect.not.stringContaining('old document'),
      textByPath: { 'layers/first/rows': 'old layers/first' },
      cardSecretKey: 'old card key',
    });
  });

  it('does not let a restored row reach a file of the replaced generation', async () => {
    const { media } = (await restoreBytes(backupBytes)).mainStore;
    await expect(media.openFile('../1/main.db')).rejects.toThrow(RangeError);
  });
});

describe('a rejected restore', () => {
  it.each<RawEntry>([
    { name: 'files/../../metadata.db' },
    { name: 'files/media/../../1/main.db' },
    { name: 'files/%2e%2e/outside' },
    { name: 'files/..\\outside' },
    { name: 'files//outside' },
    { name: '/outside' },
    { name: 'other/file' },
    { name: 'files/MAIN.DB-journal' },
    { name: 'files/link', type: 'symlink', linkname: '..' },
    { name: 'rows/0.json', content: '{"rows":' },
  ])('refuses the entry $name', async entry => {
    const expectedPaths = listPaths();
    const bytes = await buildBackup([buildManifestEntry(), entry]);
    await expect(restoreBytes(bytes)).rejects.toThrow(DamagedFileError);
    expect(listPaths()).toEqual(expectedPaths);
  });

  it('refuses an archive without a manifest', async () => {
    await expect(restoreBytes(await buildBackup([]))).rejects.toThrow(DamagedFileError);
  });

  it.each([
    ['truncated', (offset: number) => backupBytes.subarray(0, offset)],
    [
      'altered',
      (offset: number) => backupBytes.slice().fill(backupBytes[offset] ^ 1, offset, offset + 1),
    ],
  ])('keeps the old data if the backup is %s at any offset', async (_name, damageBackup) => {
    const expectedData = await readUserData(device);
    const offsets = fc.integer({ min: HEADER_BYTES, max: backupBytes.length - 1 });
    const property = fc.asyncProperty(offsets, async offset => {
      await expect(restoreBytes(damageBackup(offset))).rejects.toThrow(DamagedFileError);
    });
    await fc.assert(property, { seed: 5, numRuns: 12, examples: [[backupBytes.length - 1]] });
    expect(await readUserData(device)).toEqual(expectedData);
  });

  it('deletes the unfinished generation when cancelled', async () => {
    const expectedPaths = listPaths();
    const controller = new AbortController();
    const task = { signal: controller.signal, reportProgress: () => controller.abort() };
    await expect(restoreBytes(backupBytes, task)).rejects.toThrow(CancellationError);
    expect(listPaths()).toEqual(expectedPaths);
  });
});
