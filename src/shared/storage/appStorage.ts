import { createDatabase, migrateDatabase, type Database } from '../database';
import type { FileSystem, Services } from '../services';
import { createMediaStore } from './createMediaStore';
import type { DataStore } from './dataStore';
import { openMetadataDatabase, readMetadata, writeMetadata } from './metadata';

export const MAIN_DATABASE_NAME = 'main.db';

const ACTIVE_GENERATION_KEY = 'activeGeneration';
const FIRST_GENERATION = '1';

type StorageServices = Pick<Services, 'fileSystem' | 'sqlite'>;

export interface AppStorage {
  metadataDatabase: Database;
  /** Names the directory under `data/` that holds the user's current data. */
  generation: string;
  /** Absolute path of that directory. A backup carries everything under it. */
  dataDirectory: string;
  mainStore: DataStore;
}

function getDataRoot(fileSystem: FileSystem): string {
  return `${fileSystem.storageDirectory}/data`;
}

export function getDataDirectory(fileSystem: FileSystem, generation: string): string {
  return `${getDataRoot(fileSystem)}/${generation}`;
}

async function readActiveGeneration(metadataDatabase: Database): Promise<string> {
  return (await readMetadata(metadataDatabase, ACTIVE_GENERATION_KEY)) ?? FIRST_GENERATION;
}

/** Opens or creates `generation`, without migrating or activating it. */
export async function openGeneration(
  { fileSystem, sqlite }: StorageServices,
  metadataDatabase: Database,
  generation: string,
): Promise<AppStorage> {
  const dataDirectory = getDataDirectory(fileSystem, generation);
  const media = await createMediaStore(fileSystem, dataDirectory);
  const connection = await sqlite.openFile(`${dataDirectory}/${MAIN_DATABASE_NAME}`);
  const mainStore = { id: 'main', database: await createDatabase(connection), media };
  return { metadataDatabase, generation, dataDirectory, mainStore };
}

async function openStorage(services: StorageServices): Promise<AppStorage> {
  const metadataDatabase = await openMetadataDatabase(services);
  const generation = await readActiveGeneration(metadataDatabase);
  const storage = await openGeneration(services, metadataDatabase, generation);
  await migrateDatabase(storage.mainStore.database);
  return storage;
}

const storageByServices = new WeakMap<StorageServices, Promise<AppStorage>>();

/** Opens the storage once, so that screens and background handlers share one connection. */
export async function getStorage(services: StorageServices): Promise<AppStorage> {
  const storage = storageByServices.get(services) ?? openStorage(services);
  storageByServices.set(services, storage);
  try {
    return await storage;
  } catch (error) {
    storageByServices.delete(services);
    throw error;
  }
}

/**
 * Makes `storage` the user's data with one atomic write. The previous generation stays open, so
 * that work that is still running on it can finish.
 */
export async function activateStorage(
  services: StorageServices,
  storage: AppStorage,
): Promise<void> {
  await writeMetadata(storage.metadataDatabase, ACTIVE_GENERATION_KEY, storage.generation);
  storageByServices.set(services, Promise.resolve(storage));
}

/** Lists the generations that a restore has replaced or left unfinished. */
export async function listInactiveGenerations(services: StorageServices): Promise<string[]> {
  const { metadataDatabase } = await getStorage(services);
  const activeGeneration = await readActiveGeneration(metadataDatabase);
  const entries = await services.fileSystem.listDirectory(getDataRoot(services.fileSystem));
  return entries.map(entry => entry.name).filter(name => name !== activeGeneration);
}
