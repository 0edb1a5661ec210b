import type { Argon2Parameters } from '../../src/shared/services';

export async function computeArgon2id(parameters: Argon2Parameters): Promise<Uint8Array> {
  const { argon2id } = await import('hash-wasm');
  return argon2id({
    password: parameters.password,
    salt: parameters.salt,
    memorySize: parameters.memoryKib,
    iterations: parameters.passCount,
    parallelism: parameters.parallelism,
    hashLength: parameters.byteCount,
    outputType: 'binary',
  });
}
