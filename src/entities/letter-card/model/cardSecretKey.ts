import type { SecureStorage } from '../../../shared/services';

// Each generation has its own item, so an unfinished restore cannot overwrite the key in use.
function getItemKey(generation: string): string {
  return `letterCard.secretKey.${generation}`;
}

/** Returns the base64 secret key, or null if there is none. A keychain failure rejects. */
export function readCardSecretKey(
  secureStorage: SecureStorage,
  generation: string,
): Promise<string | null> {
  return secureStorage.getItem(getItemKey(generation));
}

export function writeCardSecretKey(
  secureStorage: SecureStorage,
  generation: string,
  secretKey: string,
): Promise<void> {
  return secureStorage.setItem(getItemKey(generation), secretKey);
}

export function deleteCardSecretKey(
  secureStorage: SecureStorage,
  generation: string,
): Promise<void> {
  return secureStorage.deleteItem(getItemKey(generation));
}
