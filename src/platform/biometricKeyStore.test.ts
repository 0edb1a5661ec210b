import * as Keychain from 'react-native-keychain';
import { biometricKeyStore } from './biometricKeyStore';

jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { BIOMETRY_CURRENT_SET: 'currentSet' },
  ACCESSIBLE: { WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'deviceOnly' },
  ERROR_CODE: { AUTH_CANCELED: 'E_AUTH_CANCELED', AUTH_INVALIDATED: 'E_AUTH_INVALIDATED' },
  STORAGE_TYPE: { AES_GCM: 'authenticated' },
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);
const PROMPT = { title: 'Unlock', cancelLabel: 'Use PIN' };

it.each([
  ['FaceID', 'face'],
  ['Fingerprint', 'fingerprint'],
  [null, null],
])('maps the biometry type %s to %s', async (biometryType, expectedKind) => {
  keychain.getSupportedBiometryType.mockResolvedValueOnce(biometryType);
  expect(await biometricKeyStore.getBiometricKind()).toBe(expectedKind);
});

it('stores a device-only item that requires the current biometrics', async () => {
  await biometricKeyStore.saveKey(Uint8Array.of(1, 2, 3), PROMPT);
  expect(keychain.setGenericPassword).toHaveBeenLastCalledWith('vaultKey', 'AQID', {
    service: 'vaultKey',
    accessControl: 'currentSet',
    accessible: 'deviceOnly',
    storage: 'authenticated',
    authenticationPrompt: { title: 'Unlock', cancel: 'Use PIN' },
  });
});

it('reports a prompt that is dismissed while saving', async () => {
  keychain.setGenericPassword.mockRejectedValueOnce({ code: 'E_AUTH_CANCELED' });
  expect(await biometricKeyStore.saveKey(Uint8Array.of(1), PROMPT)).toBe(false);
});

it('decodes the stored key', async () => {
  keychain.getGenericPassword.mockResolvedValueOnce({ password: 'AQID' });
  expect(await biometricKeyStore.readKey(PROMPT)).toEqual(Uint8Array.of(1, 2, 3));
});

it('reports a missing item as invalidated', async () => {
  keychain.getGenericPassword.mockResolvedValueOnce(false);
  expect(await biometricKeyStore.readKey(PROMPT)).toBe('invalidated');
});

it.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_AUTH_INVALIDATED', 'invalidated'],
])('maps %s to %s', async (code, expectedResult) => {
  keychain.getGenericPassword.mockRejectedValueOnce({ code });
  expect(await biometricKeyStore.readKey(PROMPT)).toBe(expectedResult);
});

it('rejects during a sensor lockout', async () => {
  const error = { code: 'E_BIOMETRIC_LOCKOUT' };
  keychain.getGenericPassword.mockRejectedValueOnce(error);
  await expect(biometricKeyStore.readKey(PROMPT)).rejects.toBe(error);
});
