import once from 'lodash-es/once';
import pLimit, { type Limit } from 'p-limit';
import type { Database } from '../database';
import type { Services } from '../services';
import type { AppStorage } from './appStorage';
import { createEncryptedMediaStore, type EncryptedMediaOptions } from './createEncryptedMediaStore';
import type { DataStore } from './dataStore';
import { deleteObsoleteMedia } from './mediaCleanup';
import {
  openEncryptedDatabase,
  type EncryptedDatabase,
  type EncryptedDatabaseOptions,
} from './openEncryptedDatabase';

export type EncryptedStoreServices = Pick<Services, 'crypto' | 'fileSystem' | 'sqlite'>;

export interface EncryptedStore extends DataStore {
  database: EncryptedDatabase;
  key: Uint8Array;
  /** The decrypted rows are discarded once everyone who opened the store has released it. */
  release(): Promise<void>;
}

interface ConnectionPool {
  enqueue: Limit;
  connections: Map<string, { database: EncryptedDatabase; referenceCount: number }>;
}

const poolByMainDatabase = new WeakMap<Database, ConnectionPool>();

function getConnectionPool(mainDatabase: Database): ConnectionPool {
  const pool = poolByMainDatabase.get(mainDatabase) ?? {
    enqueue: pLimit(1),
    connections: new Map(),
  };
  poolByMainDatabase.set(mainDatabase, pool);
  return pool;
}

/**
 * Opens the Vault or a layer. A store that is still finishing writes after a lock shares its
 * database with the next unlock, because two copies would overwrite each other's rows.
 */
export async function openEncryptedStore(
  services: EncryptedStoreServices,
  { dataDirectory, mainStore }: AppStorage,
  options: EncryptedDatabaseOptions & EncryptedMediaOptions,
): Promise<EncryptedStore> {
  const { id, key } = options;
  const { enqueue, connections } = getConnectionPool(mainStore.database);
  const connection = await enqueue(async () => {
    const sharedConnection = connections.get(id) ?? {
      database: await openEncryptedDatabase(services, mainStore.database, options),
      referenceCount: 0,
    };
    sharedConnection.referenceCount++;
    connections.set(id, sharedConnection);
    return sharedConnection;
  });

  async function releaseConnection(): Promise<void> {
    connection.referenceCount--;
    if (connection.referenceCount > 0) return;
    connections.delete(id);
    await connection.database.close();
  }

  const store: EncryptedStore = {
    id,
    key,
    database: connection.database,
    writeBehindDatabase: connection.database.writeBehindView,
    media: createEncryptedMediaStore(services, dataDirectory, options),
    release: once(() => enqueue(releaseConnection)),
  };
  // A failed clean-up must not keep the user from their data. The next unlock repeats it.
  await Promise.allSettled([deleteObsoleteMedia(store)]);
  return store;
}
