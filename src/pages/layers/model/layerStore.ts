import { toHex } from '@exodus/bytes/hex.js';
import { KEY_BYTES, stretchPassphrase } from '../../../shared/crypto';
import type { SqlExecutor } from '../../../shared/database';
import { encodeUtf8 } from '../../../shared/lib';
import type { Crypto, Services } from '../../../shared/services';
import {
  openEncryptedStore,
  type AppStorage,
  type EncryptedStore,
  type EncryptedStoreServices,
} from '../../../shared/storage';
import {
  flushBufferedRows,
  hasLayer,
  readEncryptedRows,
  writeEncryptedRows,
  writeOrBufferRows,
} from './layerRepository';

export const MIN_PASSPHRASE_LENGTH = 8;
const LAYER_ID_BYTES = 16;

export interface LayerStore extends EncryptedStore {
  /** True if nothing had been saved under this passphrase when the layer was opened. */
  isNew: boolean;
}

/** One Argon2id run, however many layers exist. */
async function deriveLayerSecrets(
  crypto: Crypto,
  mainDatabase: SqlExecutor,
  passphrase: string,
): Promise<{ id: string; key: Uint8Array }> {
  const [{ salt }] = await mainDatabase.query<{ salt: Uint8Array }>('SELECT salt FROM layer_salt');
  const keyMaterial = await crypto.computeHkdf({
    key: await stretchPassphrase(crypto, passphrase, salt),
    salt,
    info: encodeUtf8('layer'),
    byteCount: LAYER_ID_BYTES + KEY_BYTES,
  });
  return {
    id: toHex(keyMaterial.slice(0, LAYER_ID_BYTES)),
    key: keyMaterial.slice(LAYER_ID_BYTES),
  };
}

/** Every passphrase opens a layer. A new one leaves no trace on disk before its first change. */
export async function openLayer(
  services: EncryptedStoreServices & Pick<Services, 'appLifecycle'>,
  storage: AppStorage,
  passphrase: string,
): Promise<LayerStore> {
  const { database } = storage.mainStore;
  const { id, key } = await deriveLayerSecrets(services.crypto, database, passphrase);
  // If the disk is still full, the layer opens from its buffered rows.
  await Promise.allSettled([flushBufferedRows(database, id)]);
  const isNew = !(await hasLayer(database, id));
  const store = await openEncryptedStore(services, storage, {
    id,
    key,
    mediaDirectory: `layers/${id}`,
    readCiphertext: () => readEncryptedRows(database, id),
    // A layer exchanges nothing with the main store, so it never runs a joint transaction.
    writeCiphertext: (_mainTransaction, ciphertext) => writeEncryptedRows(database, id, ciphertext),
    bufferCiphertext: ciphertext =>
      writeOrBufferRows(services.appLifecycle, database, id, ciphertext),
  });
  return { ...store, isNew };
}

export async function isLayerPassphrase(
  crypto: Crypto,
  mainDatabase: SqlExecutor,
  layerId: string,
  passphrase: string,
): Promise<boolean> {
  if (passphrase === '') return false;
  return (await deriveLayerSecrets(crypto, mainDatabase, passphrase)).id === layerId;
}
