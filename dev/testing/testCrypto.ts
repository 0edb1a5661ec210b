import type { Crypto } from '../../src/shared/services';
import { nodeCrypto } from '../node/nodeCrypto';

const MIN_ARGON2_COST = { memoryKib: 8, passCount: 1 };

/** Real primitives, with Argon2id at its lowest cost. Known-answer tests cover the full cost. */
export function createTestCrypto(): Crypto {
  return {
    ...nodeCrypto,
    computeArgon2id: parameters =>
      nodeCrypto.computeArgon2id({ ...parameters, ...MIN_ARGON2_COST }),
  };
}
