import { createTestDevice } from '../../../../dev/testing/testDevice';
import { computeFileFingerprint } from './computeFileFingerprint';

async function computeFingerprint(sizeBytes: number, changedOffset?: number) {
  const device = createTestDevice();
  const bytes = new Uint8Array(sizeBytes);
  if (changedOffset !== undefined) bytes[changedOffset] = 1;
  await device.fileSystem.writeFile('/cache/file', bytes);
  return computeFileFingerprint(device, '/cache/file');
}

it('is the same for equal files', async () => {
  expect(await computeFingerprint(2_000_000)).toBe(await computeFingerprint(2_000_000));
});

it('differs for files of different sizes', async () => {
  expect(await computeFingerprint(2_000_000)).not.toBe(await computeFingerprint(2_000_001));
});

it.each([
  [500_000, 123_456],
  [2_000_000, 0],
  [2_000_000, 1_999_999],
])('differs for files of %i bytes that differ at offset %i', async (sizeBytes, offset) => {
  expect(await computeFingerprint(sizeBytes, offset)).not.toBe(await computeFingerprint(sizeBytes));
});
