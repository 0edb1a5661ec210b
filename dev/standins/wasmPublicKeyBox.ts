import { createSodiumBox, type Sodium } from '../../src/platform/publicKeyBox/createSodiumBox';
import type { PublicKeyBox } from '../../src/shared/services';

/** The phone's adapter over libsodium-wrappers, which is libsodium compiled to WebAssembly. */
export function createWasmPublicKeyBox(loadSodium: () => Promise<Sodium>): PublicKeyBox {
  return createSodiumBox(loadSodium, 'incorrect key pair for the given ciphertext');
}
