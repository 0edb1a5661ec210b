import { createTestDevice } from '../../../dev/testing/testDevice';
import { fillDisk } from '../../../dev/testing/testStore';
import {
  findPathsContaining,
  importTextFile,
  listFileNames,
  setTestPin,
  unlockTestVault,
} from '../../../dev/testing/testVault';
import { WrongKeyError } from '../crypto';
import { decodeUtf8 } from '../lib';
import { DiskFullError } from '../services';
import { getStorage } from './appStorage';

let device;
let store;

beforeEach(async () => {
  device = createTestDevice();
  await setTestPin(device);
  store = await unlockTestVault(device);
});

it('keeps a file across a restart', async () => {
  const { path } = await importTextFile(device, store, 'passport');
  const reopenedStore = await unlockTestVault({ ...device });
  expect(await listFileNames(reopenedStore)).toEqual(['passport']);
  expect(decodeUtf8(await reopenedStore.media.readFile(path))).toBe('passport content');
});

it('saves a change that a query makes', async () => {
  await importTextFile(device, store, 'passport');
  await store.database.query("UPDATE documents SET name = 'visa' RETURNING id");
  expect(await listFileNames(await unlockTestVault({ ...device }))).toEqual(['visa']);
});

it('rolls back a change that cannot be saved', async () => {
  await importTextFile(device, store, 'passport');
  fillDisk(device);
  await expect(store.database.execute('DELETE FROM documents')).rejects.toThrow(DiskFullError);
  expect(await listFileNames(store)).toEqual(['passport']);
});

it('keeps the writes of two overlapping unlocks', async () => {
  const secondStore = await unlockTestVault(device);
  await importTextFile(device, store, 'first');
  await store.release();
  await importTextFile(device, secondStore, 'second');
  expect(await listFileNames(await unlockTestVault({ ...device }))).toEqual(['first', 'second']);
});

it('discards its rows when it is released', async () => {
  await store.release();
  await expect(listFileNames(store)).rejects.toThrow(/closed/);
});

it('deletes the readable copy when an opened file is closed', async () => {
  const { path } = await importTextFile(device, store, 'passport');
  const file = await store.media.openFile(path);
  expect(findPathsContaining(device, 'passport')).toEqual([file.absolutePath]);
  await file.close();
  expect(findPathsContaining(device, 'passport')).toEqual([]);
});

it('refuses a file that was replaced by another of its files', async () => {
  const { dataDirectory } = await getStorage(device);
  const first = await importTextFile(device, store, 'first');
  const second = await importTextFile(device, store, 'second');
  const secondBytes = await device.fileSystem.readFile(`${dataDirectory}/${second.path}`);
  await device.fileSystem.writeFile(`${dataDirectory}/${first.path}`, secondBytes);
  await expect(store.media.readFile(first.path)).rejects.toThrow(WrongKeyError);
});
