import { del, get, set } from 'idb-keyval';
import type { BiometricKeyStore } from '../../../src/shared/services';
import { previewSettings } from '../previewSettings';
import { keychainStore } from './browserStores';

const ITEM_KEY = 'vaultKey';

/** Shows no prompt: the panel's "Fingerprint" control decides the outcome. */
export const biometricKeyStore: BiometricKeyStore = {
  getBiometricKind: async () =>
    previewSettings.getState().fingerprint === 'no sensor' ? null : 'fingerprint',
  async saveKey(key) {
    if (previewSettings.getState().fingerprint === 'dismissed') return false;
    await set(ITEM_KEY, key, keychainStore);
    return true;
  },
  async readKey() {
    const { fingerprint } = previewSettings.getState();
    if (fingerprint === 'dismissed') return 'cancelled';
    if (fingerprint === 'newly enrolled') return 'invalidated';
    return (await get<Uint8Array>(ITEM_KEY, keychainStore)) ?? 'invalidated';
  },
  deleteKey: () => del(ITEM_KEY, keychainStore),
};
