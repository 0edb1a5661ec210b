import {
  decryptBytes,
  encryptBytes,
  KEY_BYTES,
  WrongKeyError,
  type EncryptionContext,
} from '../../../shared/crypto';
import type { Services } from '../../../shared/services';
import type { AppStorage, EncryptedStoreServices } from '../../../shared/storage';
import { openVault } from './openVault';
import { registerPinAttempt, resetPinFailures } from './pinThrottle';
import { insertKeySlot, readKeySlot, updateKeySlot } from './vaultRepository';

export const PIN_LENGTH = 6;

function getKeySlotContext(pin: string): EncryptionContext {
  return { secret: pin, purpose: 'key-slot', fileId: '' };
}

/** Creates an empty Vault whose random key is wrapped under `pin`, and returns that key. */
export async function createVault(
  services: EncryptedStoreServices,
  storage: AppStorage,
  pin: string,
): Promise<Uint8Array> {
  const key = await services.crypto.generateRandomBytes(KEY_BYTES);
  const keySlot = await encryptBytes(services.crypto, getKeySlotContext(pin), key);
  const vault = await openVault(services, storage, key);
  try {
    await vault.database.runJointTransaction((_transaction, mainTransaction) =>
      insertKeySlot(mainTransaction, keySlot),
    );
    return key;
  } finally {
    await vault.release();
  }
}

/** The only function that checks a PIN. Returns the Vault's key, or the reason for refusing. */
export async function verifyPin(
  { clock, crypto }: Pick<Services, 'clock' | 'crypto'>,
  { mainStore, metadataDatabase }: AppStorage,
  pin: string,
): Promise<Uint8Array | 'incorrect' | 'throttled'> {
  const keySlot = await readKeySlot(mainStore.database);
  if (!(await registerPinAttempt(metadataDatabase, clock))) return 'throttled';
  try {
    const key = await decryptBytes(crypto, getKeySlotContext(pin), keySlot);
    await resetPinFailures(metadataDatabase, clock);
    return key;
  } catch (error) {
    if (error instanceof WrongKeyError) return 'incorrect';
    throw error;
  }
}

/** Wraps `key`, as returned by `verifyPin`, under `newPin`. No content is encrypted again. */
export async function changePin(
  { crypto }: Pick<Services, 'crypto'>,
  { mainStore }: AppStorage,
  key: Uint8Array,
  newPin: string,
): Promise<void> {
  const keySlot = await encryptBytes(crypto, getKeySlotContext(newPin), key);
  await updateKeySlot(mainStore.database, keySlot);
}
