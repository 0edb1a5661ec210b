import * as Keychain from 'react-native-keychain';
import type { SecureStorage } from '../shared/services';

async function deleteItem(key: string): Promise<void> {
  await Keychain.resetGenericPassword({ service: key });
}

export const secureStorage: SecureStorage = {
  async getItem(key) {
    const credentials = await Keychain.getGenericPassword({ service: key });
    return credentials === false ? null : credentials.password;
  },
  async setItem(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: key,
      // Readable while the screen is locked, and never migrated to another device.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) throw new Error(`setGenericPassword returned false for key "${key}"`);
  },
  deleteItem,
  async deleteAllItems() {
    // Listing an item that requires biometrics would prompt on iOS, so delete those by key.
    const keys = await Keychain.getAllGenericPasswordServices({ skipUIAuth: true });
    for (const key of keys) await deleteItem(key);
  },
};
