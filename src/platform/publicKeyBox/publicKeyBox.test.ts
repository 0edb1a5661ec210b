import * as Libsodium from 'react-native-libsodium';
import { publicKeyBox } from '.';

jest.mock('react-native-libsodium', () => ({ crypto_box_open_easy: jest.fn() }));

function openWithError(errorText) {
  jest.mocked(Libsodium).crypto_box_open_easy.mockImplementationOnce(() => {
    throw new Error(errorText);
  });
  const sealedMessage = { nonce: new Uint8Array(24), box: new Uint8Array(16) };
  return publicKeyBox.openMessage(sealedMessage, new Uint8Array(32), new Uint8Array(32));
}

it('returns null when authentication fails', async () => {
  const errorText = '[react-native-libsodium][crypto_box_open_easy] crypto_box_open_easy failed';
  expect(await openWithError(errorText)).toBeNull();
});

it('rejects with any other error', async () => {
  await expect(openWithError('invalid privateKey length')).rejects.toThrow('privateKey');
});
