import * as Keychain from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'deviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'noAuth' },
  getAllGenericPasswordServices: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

const keychain = jest.mocked(Keychain);

it('returns null for a missing item', async () => {
  keychain.getGenericPassword.mockResolvedValueOnce(false);
  expect(await secureStorage.getItem('card')).toBeNull();
});

it('rejects when the keychain cannot be read', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce(new Error('Keystore failure'));
  await expect(secureStorage.getItem('card')).rejects.toThrow('Keystore failure');
});

it('rejects when the keychain refuses a write', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(false);
  await expect(secureStorage.setItem('card', 'secret')).rejects.toThrow('key "card"');
});

it('stores a device-only item that needs no prompt', async () => {
  await secureStorage.setItem('card', 'secret');
  expect(keychain.setGenericPassword).toHaveBeenLastCalledWith('card', 'secret', {
    service: 'card',
    accessible: 'deviceOnly',
    storage: 'noAuth',
  });
});

it('deletes every listed item', async () => {
  keychain.getAllGenericPasswordServices.mockResolvedValueOnce(['card', 'entitlement']);
  await secureStorage.deleteAllItems();
  expect(keychain.resetGenericPassword.mock.calls).toEqual([
    [{ service: 'card' }],
    [{ service: 'entitlement' }],
  ]);
});
