import { fromByteArray, toByteArray } from 'base64-js';
import * as Keychain from 'react-native-keychain';
import type { BiometricKeyStore, BiometricKind, BiometricPrompt } from '../shared/services';
import { getErrorCode } from './nativeError';

const SERVICE = 'vaultKey';

const KIND_BY_BIOMETRY_TYPE: Record<`${Keychain.BIOMETRY_TYPE}`, BiometricKind> = {
  TouchID: 'fingerprint',
  Fingerprint: 'fingerprint',
  FaceID: 'face',
  Face: 'face',
  OpticID: 'iris',
  Iris: 'iris',
};

function buildOptions({ title, cancelLabel }: BiometricPrompt): Keychain.GetOptions {
  return {
    service: SERVICE,
    // Android derives the prompt's allowed authenticators from this, on a read as on a write.
    accessControl: Keychain.ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title, cancel: cancelLabel },
  };
}

export const biometricKeyStore: BiometricKeyStore = {
  async getBiometricKind() {
    const biometryType = await Keychain.getSupportedBiometryType();
    return biometryType ? KIND_BY_BIOMETRY_TYPE[biometryType] : null;
  },
  async saveKey(key, prompt) {
    try {
      const result = await Keychain.setGenericPassword(SERVICE, fromByteArray(key), {
        ...buildOptions(prompt),
        accessible: Keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        // Without `storage`, Android can fall back to a key that needs no authentication.
        storage: Keychain.STORAGE_TYPE.AES_GCM,
      });
      if (result === false) throw new Error(`setGenericPassword returned false for "${SERVICE}"`);
      return true;
    } catch (error) {
      if (getErrorCode(error) === Keychain.ERROR_CODE.AUTH_CANCELED) return false;
      throw error;
    }
  },
  async readKey(prompt) {
    try {
      const credentials = await Keychain.getGenericPassword(buildOptions(prompt));
      // iOS reports an item that a new enrolment has invalidated as missing.
      return credentials === false ? 'invalidated' : toByteArray(credentials.password);
    } catch (error) {
      const errorCode = getErrorCode(error);
      if (errorCode === Keychain.ERROR_CODE.AUTH_CANCELED) return 'cancelled';
      if (errorCode === Keychain.ERROR_CODE.AUTH_INVALIDATED) return 'invalidated';
      throw error;
    }
  },
  async deleteKey() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
