import type * as Libsodium from 'react-native-libsodium';
import type { PublicKeyBox } from '../../shared/services';
import { getErrorText } from '../nativeError';

export type Sodium = Pick<
  typeof Libsodium,
  | 'crypto_box_easy'
  | 'crypto_box_keypair'
  | 'crypto_box_NONCEBYTES'
  | 'crypto_box_open_easy'
  | 'randombytes_buf'
>;

/**
 * Adapts a libsodium binding. The bindings have no error codes, so an error whose message includes
 * `authenticationErrorText` identifies a failed authentication.
 */
export function createSodiumBox(
  loadSodium: () => Promise<Sodium>,
  authenticationErrorText: string,
): PublicKeyBox {
  return {
    async generateKeyPair() {
      const { publicKey, privateKey } = (await loadSodium()).crypto_box_keypair();
      return { publicKey, secretKey: privateKey };
    },
    async sealMessage(message, recipientPublicKey, senderSecretKey) {
      const sodium = await loadSodium();
      const nonce = sodium.randombytes_buf(sodium.crypto_box_NONCEBYTES);
      const box = sodium.crypto_box_easy(message, nonce, recipientPublicKey, senderSecretKey);
      return { nonce, box };
    },
    async openMessage({ nonce, box }, senderPublicKey, recipientSecretKey) {
      const sodium = await loadSodium();
      try {
        return sodium.crypto_box_open_easy(box, nonce, senderPublicKey, recipientSecretKey);
      } catch (error) {
        if (getErrorText(error).includes(authenticationErrorText)) return null;
        throw error;
      }
    },
  };
}
