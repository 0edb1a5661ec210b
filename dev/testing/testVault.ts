import { importDocument, listDocuments, type StoredDocument } from '../../src/entities/document';
import { createVault, openVault, verifyPin } from '../../src/entities/vault';
import { ALL_ROWS } from '../../src/shared/database';
import { encodeUtf8 } from '../../src/shared/lib';
import { getStorage, type DataStore, type EncryptedStore } from '../../src/shared/storage';
import { createPickedFile } from '../standins/pickedFile';
import { TEST_PIN } from '../testSecrets';
import type { TestDevice } from './testDevice';

export async function setTestPin(device: TestDevice): Promise<Uint8Array> {
  return createVault(device, await getStorage(device), TEST_PIN);
}

export async function unlockTestVault(device: TestDevice): Promise<EncryptedStore> {
  const storage = await getStorage(device);
  const result = await verifyPin(device, storage, TEST_PIN);
  if (typeof result === 'string') throw new Error(`verifyPin returned "${result}"`);
  return openVault(device, storage, result);
}

/** Imports `<name>.txt`, whose content is `<name> content`. */
export function importTextFile(
  device: TestDevice,
  store: DataStore,
  name: string,
): Promise<StoredDocument> {
  const file = { name: `${name}.txt`, bytes: encodeUtf8(`${name} content`) };
  return importDocument(device, store, createPickedFile(device.fileSystem, file));
}

export async function listFileNames({ database }: DataStore): Promise<string[]> {
  const filter = { collection: 'files', order: 'name', searchText: '' } as const;
  return (await listDocuments(database, filter, ALL_ROWS)).map(document => document.name);
}

/** Searches the path and bytes of every file on `device`, databases and the cache included. */
export function findPathsContaining(
  { fileSystem }: TestDevice,
  marker: string | Uint8Array,
): string[] {
  const markerBytes = Buffer.from(marker);
  return [...fileSystem.entries]
    .filter(([path, bytes]) =>
      Buffer.concat([Buffer.from(path), bytes ?? Buffer.of()]).includes(markerBytes),
    )
    .map(([path]) => path);
}
