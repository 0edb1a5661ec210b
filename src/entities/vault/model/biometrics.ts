import type { BiometricKeyStore, BiometricPrompt } from '../../../shared/services';
import { readMetadata, writeMetadata, type AppStorage } from '../../../shared/storage';

// Holds the generation whose key is in the keychain. A restore can bring another Vault, and
// always starts another generation, so it switches biometrics off.
const GENERATION_KEY = 'biometricKeyGeneration';

export async function isBiometricUnlockEnabled(storage: AppStorage): Promise<boolean> {
  return (await readMetadata(storage.metadataDatabase, GENERATION_KEY)) === storage.generation;
}

/** Stores a second copy of `key`. Does nothing if the user dismisses the prompt. */
export async function enableBiometricUnlock(
  keyStore: BiometricKeyStore,
  { generation, metadataDatabase }: AppStorage,
  key: Uint8Array,
  prompt: BiometricPrompt,
): Promise<void> {
  if (await keyStore.saveKey(key, prompt)) {
    await writeMetadata(metadataDatabase, GENERATION_KEY, generation);
  }
}

export async function disableBiometricUnlock(
  keyStore: BiometricKeyStore,
  { metadataDatabase }: AppStorage,
): Promise<void> {
  await keyStore.deleteKey();
  await writeMetadata(metadataDatabase, GENERATION_KEY, '');
}
