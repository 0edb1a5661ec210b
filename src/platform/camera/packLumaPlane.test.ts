import { packLumaPlane } from './packLumaPlane';

it('removes row padding', () => {
  const bytes = Uint8Array.of(1, 2, 0, 0, 3, 4, 0, 0, 5, 6);
  expect(packLumaPlane({ bytes, bytesPerRow: 4, width: 2, height: 3 })).toEqual({
    width: 2,
    height: 3,
    pixels: Uint8Array.of(1, 2, 3, 4, 5, 6),
  });
});

it('subsamples a 1440 × 1920 plane to 480 × 640', () => {
  const bytesPerRow = 1472;
  const bytes = new Uint8Array(bytesPerRow * 1920);
  bytes[300 * bytesPerRow + 30] = 255;
  const image = packLumaPlane({ bytes, bytesPerRow, width: 1440, height: 1920 });
  expect([image.width, image.height]).toEqual([480, 640]);
  expect(image.pixels.indexOf(255)).toBe(100 * 480 + 10);
});
