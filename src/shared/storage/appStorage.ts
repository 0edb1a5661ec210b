import { createDatabase, migrateDatabase, type Database } from '../database';
import type { Services } from '../services';
import { createMediaStore } from './createMediaStore';
import type { DataStore } from './dataStore';
import { openMetadataDatabase, readMetadata } from './metadata';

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

async function openStorage(services: StorageServices): Promise<AppStorage> {
  const { fileSystem, sqlite } = services;
  const metadataDatabase = await openMetadataDatabase(services);
  const generation =
    (await readMetadata(metadataDatabase, ACTIVE_GENERATION_KEY)) ?? FIRST_GENERATION;
  const dataDirectory = `${fileSystem.storageDirectory}/data/${generation}`;
  const media = await createMediaStore(fileSystem, dataDirectory);
  const database = await createDatabase(await sqlite.openFile(`${dataDirectory}/main.db`));
  await migrateDatabase(database);
  return {
    metadataDatabase,
    generation,
    dataDirectory,
    mainStore: { id: 'main', database, media },
  };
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
