import {
  openEncryptedStore,
  type AppStorage,
  type EncryptedStore,
  type EncryptedStoreServices,
} from '../../../shared/storage';
import { readEncryptedRows, VAULT_DIRECTORY_NAME, writeEncryptedRows } from './vaultRepository';

/** Rejects with `WrongKeyError` if the saved rows belong to another `key`. */
export function openVault(
  services: EncryptedStoreServices,
  storage: AppStorage,
  key: Uint8Array,
): Promise<EncryptedStore> {
  return openEncryptedStore(services, storage, {
    id: 'vault',
    key,
    mediaDirectory: VAULT_DIRECTORY_NAME,
    readCiphertext: readEncryptedRows,
    writeCiphertext: writeEncryptedRows,
  });
}
