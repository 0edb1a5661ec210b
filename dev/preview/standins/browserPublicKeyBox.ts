import { createWasmPublicKeyBox } from '../../standins/wasmPublicKeyBox';

export const publicKeyBox = createWasmPublicKeyBox(async () => {
  const { default: sodium } = await import('libsodium-wrappers');
  await sodium.ready;
  return sodium;
});
