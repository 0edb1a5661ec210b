export {
  disableBiometricUnlock,
  enableBiometricUnlock,
  isBiometricUnlockEnabled,
} from './model/biometrics';
export { openVault } from './model/openVault';
export { changePin, createVault, PIN_LENGTH, verifyPin } from './model/pin';
export { getPinDelay } from './model/pinThrottle';
export { runTransfer, type TransferStores } from './model/transfer';
export { hasVaultPin, VAULT_DIRECTORY_NAME, VAULT_TABLE_NAMES } from './model/vaultRepository';
export { useStoreSession } from './ui/useStoreSession';
export { useIsPinLocked, useVaultSession, VaultSessionProvider } from './ui/VaultSessionProvider';
